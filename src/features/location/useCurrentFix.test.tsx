import { act } from "@testing-library/react-native";
import { createRef, useImperativeHandle } from "react";

import { MINUTE_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { createFakeDevice, type FakeDevice } from "@test/fakeDevice";
import { renderComponent } from "@test/renderComponent";

import { type CurrentFix, useCurrentFix } from "./useCurrentFix";

async function renderCurrentFix(fix: FakeDevice["phone"]["fix"] = {}) {
  const resultRef = createRef<CurrentFix>();
  function HookHost() {
    const currentFix = useCurrentFix();
    useImperativeHandle(resultRef, () => currentFix);
    return null;
  }
  const device = createFakeDevice();
  device.phone.fix = fix;
  await renderComponent(<HookHost />, { device });
  return { device, getResult: () => resultRef.current! };
}

test("times out after 15 s without a fix", async () => {
  const { getResult } = await renderCurrentFix(null);

  await advanceTime(14_999);
  expect(getResult().status).toBe("searching");
  await advanceTime(1);
  expect(getResult().status).toBe("timedOut");
});

test("accepts a fix that arrives after the timeout", async () => {
  const { device, getResult } = await renderCurrentFix(null);
  await advanceTime(15_000);

  device.setFix({});

  expect(getResult().status).toBe("ready");
});

test("ignores an old fix that the system had cached", async () => {
  const { getResult } = await renderCurrentFix({ timestampMs: Date.now() - 10 * MINUTE_MS });

  expect(getResult().status).toBe("searching");
});

test("accepts live fixes whose clock differs from the phone's", async () => {
  const satelliteTimeMs = Date.now() - 30 * MINUTE_MS;
  const { device, getResult } = await renderCurrentFix({ timestampMs: satelliteTimeMs });

  device.setFix({ timestampMs: satelliteTimeMs + 1_000 });

  expect(getResult().status).toBe("ready");
});

test("searches again when the fix is a minute old", async () => {
  const { device, getResult } = await renderCurrentFix();
  device.setFix(null);

  await advanceTime(MINUTE_MS);

  expect(getResult()).toMatchObject({ status: "searching", fix: null });
});

test("refuses to save a fix that went stale while timers were suspended", async () => {
  const { getResult } = await renderCurrentFix();
  jest.setSystemTime(Date.now() + 2 * MINUTE_MS);

  await act(async () => expect(getResult().getFixForSave()).toBeNull());
});

test("stops watching in the background", async () => {
  const { device } = await renderCurrentFix();

  device.setForeground(false);
  await flushPendingWork();

  expect(device.countFixWatchers()).toBe(0);
});

test("is blocked once the permission has been revoked in the phone's settings", async () => {
  const { device, getResult } = await renderCurrentFix();

  device.setForeground(false);
  device.phone.permissions.foregroundLocation = "denied";
  device.setForeground(true);
  await flushPendingWork();

  expect(getResult().status).toBe("blocked");
});
