import { expect, test } from "./support";
import { OUTSIDE_DEMO_ZONE, recordClockIn } from "./workerDay";

const FIX_TIMEOUT_MS = 15_000;

test("clocking in, from the permission prompt on", async ({ demo, openPhone, capture, t }) => {
  const phone = await openPhone(demo.worker, { locationPermission: "undetermined" });
  const { page } = phone;
  await expect(page.getByText(t("home.nextStop"))).toBeVisible();
  await capture("home-location-needed");

  await page.getByRole("button", { name: t("permissions.allowLocation") }).click();
  await expect(page.getByText(t("permissions.disclosure.heading"))).toBeVisible();
  await capture("location-disclosure");

  await page.getByRole("button", { name: t("permissions.disclosure.accept") }).click();
  await phone.dialog.pressButton("Allow");
  await page.getByRole("button", { name: t("attendance.clock_in.action") }).click();
  await expect(page.getByText(t("attendance.insideZone"))).toBeVisible();
  await capture("attendance-clock-in");

  await page.getByRole("button", { name: t("attendance.selfie.add") }).click();
  await page.getByRole("button", { name: t("camera.shutter") }).click();
  await page.getByRole("button", { name: t("camera.usePhoto") }).click();
  await expect(page.getByText(t("attendance.selfie.added"))).toBeVisible();
  await capture("attendance-selfie");

  await phone.setPosition(OUTSIDE_DEMO_ZONE);
  await expect(page.getByText(t("attendance.outsideZoneNote"))).toBeVisible();
  await capture("attendance-outside-zone");

  await phone.setAccuracy(250);
  await expect(page.getByText(t("permissions.fix.inaccurate"))).toBeVisible();
  await capture("attendance-poor-gps");
});

test("clocking out without a position", async ({
  organisation,
  openApi,
  openPhone,
  clock,
  capture,
  t,
}) => {
  const { worker } = await organisation.createTeam();
  await recordClockIn(await openApi(worker));
  const phone = await openPhone(worker, { gpsSignalAvailable: false });
  const { page } = phone;
  await expect(page.getByText(t("home.duty.onDuty"))).toBeVisible();
  await page.getByRole("button", { name: t("attendance.clock_out.action") }).click();
  await expect(page.getByText(t("permissions.fix.searching"))).toBeVisible();
  await capture("attendance-searching");

  await clock.advanceTime(FIX_TIMEOUT_MS);
  await page.getByRole("button", { name: t("attendance.retryGps") }).click();
  await expect(page.getByText(t("permissions.fix.searching"))).toBeVisible();
  await clock.advanceTime(FIX_TIMEOUT_MS);
  await expect(page.getByText(t("attendance.withoutPosition"))).toBeVisible();
  await capture("attendance-no-signal");

  await phone.setDeviceState({ locationPrecise: false, mapAvailable: false });
  await phone.restartApp();
  await page.getByRole("button", { name: t("attendance.clock_out.action") }).click();
  await expect(page.getByText(t("attendance.withoutPosition"))).toBeVisible();
  await capture("attendance-approximate-location");
});
