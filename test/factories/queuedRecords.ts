import { randomUUID } from "node:crypto";

import { FORM, IN, STORE } from "./catalogues";
import { NOW, TODAY } from "./time";

export function buildAttendanceRecord(overrides = {}) {
  const payload = { id: randomUUID(), type: "clock_in", at: NOW, ...IN, accuracyM: 10 };
  return { kind: "attendance", payload: { ...payload, ...overrides } };
}

export function buildSkipRecord() {
  return {
    kind: "skip",
    payload: { id: randomUUID(), date: TODAY, storeId: STORE.id, reason: "Store closed" },
  };
}

export function buildCheckInRecord() {
  const position = { checkInLat: IN.lat, checkInLng: IN.lng };
  return {
    kind: "checkIn",
    payload: { id: randomUUID(), storeId: STORE.id, checkInAt: NOW, ...position },
  };
}

export function buildCaptureRecord(checkIn, overrides = {}) {
  const payload = {
    id: randomUUID(),
    visitId: checkIn.payload.id,
    formId: FORM.id,
    formVersion: 1,
    values: { price: 12.5 },
    createdAt: NOW,
  };
  return { kind: "capture", payload: { ...payload, ...overrides } };
}

export function buildCaptureDeletionRecord({ payload }) {
  return { kind: "captureDeletion", visitId: payload.visitId, captureId: payload.id };
}

export function buildCheckOutRecord(checkIn) {
  return { kind: "checkOut", visitId: checkIn.payload.id, payload: { checkOutAt: NOW } };
}

export function buildPingRecord(secondsAfterNow = 0) {
  const at = new Date(Date.parse(NOW) + secondsAfterNow * 1000).toISOString();
  return { kind: "ping", trackingMode: "background", payload: { at, ...IN, accuracyM: 10 } };
}
