import { isDeepStrictEqual } from "node:util";

import type { AttendanceEvent, User, Zone } from "@/api/generated";
import { MINUTE_MS, toEpochMs } from "@/lib/dates";
import { isInsidePolygon, type Position } from "@/lib/geometry";

import type { ApiContext } from "./context";
import { ApiError } from "./errors";
import { getCurrentTimeMs, type State } from "./state";

const TIMING_TOLERANCE_MS = 10 * MINUTE_MS;

export type UploadTiming = Pick<AttendanceEvent, "clockSkewed" | "syncedLate">;

/**
 * Appends the result of `buildRecord` to `rows` (201), or returns the stored row if `payload` is a
 * replay (200). `buildRecord` runs only for a new id, so its checks never reject a replay.
 */
export function createRecordOnce<Row extends { id: string }, Payload extends { id: string }>(
  context: ApiContext,
  rows: Row[],
  payload: Payload,
  buildRecord: () => NoInfer<Row>,
): { record: Row; status: 200 | 201 } {
  const { state, caller } = context.var;
  const callerPayload = { ...payload, callerId: caller.id };
  const storedRecord = rows.find((row) => row.id === payload.id);
  if (storedRecord) {
    // A row of the initial data has no payload to compare with.
    const storedPayload = state.payloadByRecordId.get(payload.id) ?? callerPayload;
    if (!isDeepStrictEqual(storedPayload, callerPayload)) {
      throw new ApiError(409, "id_conflict", `id: ${payload.id} is stored with different content`);
    }
    return { record: storedRecord, status: 200 };
  }
  const record = buildRecord();
  rows.push(record);
  state.payloadByRecordId.set(payload.id, callerPayload);
  return { record, status: 201 };
}

export function assessUploadTiming(context: ApiContext, recordedAt: string): UploadTiming {
  const serverTimeMs = getCurrentTimeMs(context.var.state);
  const deviceTimeMs = toEpochMs(context.req.header("X-Device-Time") ?? serverTimeMs);
  return {
    clockSkewed: Math.abs(deviceTimeMs - serverTimeMs) > TIMING_TOLERANCE_MS,
    syncedLate: deviceTimeMs - toEpochMs(recordedAt) > TIMING_TOLERANCE_MS,
  };
}

export function findAssignedZone(state: State, user: User): Zone | undefined {
  return state.zones.find((zone) => zone.id === user.zoneId && zone.active);
}

export function isInAssignedZone(state: State, user: User, position: Position): boolean {
  const zone = findAssignedZone(state, user);
  return !zone || isInsidePolygon(position, zone.polygon);
}
