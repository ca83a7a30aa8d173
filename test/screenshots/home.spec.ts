import { expect, test } from "./support";
import { OUTSIDE_DEMO_ZONE, recordMorning, recordSkip, recordVisit } from "./workerDay";

test("Home before the first download and off duty", async ({ demo, openPhone, capture, t }) => {
  const phone = await openPhone();
  await phone.network.stallRequests("GET /stores");
  await phone.signIn(demo.worker);
  await expect(phone.page.getByRole("progressbar")).toBeVisible();
  await capture("home-first-download");

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await expect(phone.page.getByText(t("errors.noConnection"))).toBeVisible();
  await capture("home-first-download-failed");

  await phone.network.restoreRequests();
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByText(t("home.nextStop"))).toBeVisible();
  await capture("home-off-duty");
});

test("Home on duty, with its warnings", async ({ demo, openApi, openPhone, clock, capture, t }) => {
  await recordMorning(await openApi(demo.worker));
  const phone = await openPhone(demo.worker);
  const { page } = phone;
  await expect(page.getByText(t("home.nextStop"))).toBeVisible();
  await capture("home-on-duty");

  await phone.setPosition(OUTSIDE_DEMO_ZONE);
  await expect(page.getByText(t("home.outsideZone.title"))).toBeVisible();
  await capture("home-outside-zone");

  await phone.setDeviceState({ backgroundLocationPermission: "denied", gpsSignalAvailable: false });
  await phone.restartApp();
  await expect(page.getByText(t("tracking.limited.title"))).toBeVisible();
  await capture("home-tracking-limited");

  await phone.setDeviceState({ locationServicesEnabled: false, mapAvailable: false });
  await phone.restartApp();
  await expect(page.getByText(t("tracking.stopped.title"))).toBeVisible();
  await capture("home-tracking-stopped");

  await phone.setDeviceState({ locationServicesEnabled: true, airplaneMode: true });
  await clock.setTime("08:55", "2026-03-17");
  await expect(page.getByText(t("home.autoClosed.badge"), { exact: true })).toBeVisible();
  await capture("home-auto-closed");

  await clock.setTime("08:55", "2026-03-24");
  await page.getByText(t("route.expired.action")).scrollIntoViewIfNeeded();
  await capture("home-route-expired");
});

test("Home during a visit", async ({ demo, openApi, openPhone, capture, t }) => {
  const api = await openApi(demo.worker);
  const [stop] = await recordMorning(api);
  await recordVisit(api, stop, "11:35");
  const { page } = await openPhone(demo.worker, { position: { lat: stop.lat, lng: stop.lng } });
  await expect(page.getByText(t("home.openVisit.title"))).toBeVisible();
  await capture("home-open-visit");

  await page.getByRole("button", { name: t("attendance.clock_out.action") }).click();
  await expect(page.getByText(t("attendance.openVisit.title"))).toBeVisible();
  await capture("attendance-open-visit");
});

test("Home at the end of the day", async ({ demo, openApi, openPhone, capture, t }) => {
  const api = await openApi(demo.worker);
  const [skippedStop, ...stops] = await recordMorning(api);
  await recordSkip(api, skippedStop);
  for (const stop of stops) await recordVisit(api, stop, "11:32", "11:40");
  const phone = await openPhone(demo.worker);
  const { page } = phone;
  await expect(page.getByText(t("route.finished.title"))).toBeVisible();
  await capture("home-all-done");

  const clockOutButton = page.getByRole("button", { name: t("attendance.clock_out.action") });
  await clockOutButton.click();
  await expect(page.getByText(t("attendance.insideZone"))).toBeVisible();
  await clockOutButton.click();
  await expect(phone.dialog.locator).toBeVisible();
  await capture("attendance-clock-out-confirmation");

  await phone.dialog.pressConfirmButton();
  await expect(page.getByText(t("home.duty.finished"))).toBeVisible();
  await capture("home-day-finished");

  await phone.openPath("/attendance");
  await expect(page.getByText(t("attendance.clock_in.refused"))).toBeVisible();
  await capture("attendance-day-finished");
});
