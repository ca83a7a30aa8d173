import { randomUUID } from "node:crypto";

import { buildTimestamp, expect, INSIDE_ZONE, moveNorth, OUTSIDE_ZONE, test } from "./support";

test("team map, filtered, searched and offline", async ({ demo, openPhone, capture, t }) => {
  const phone = await openPhone(demo.supervisor, { notificationsPermission: "undetermined" });
  const { page } = phone;
  await expect(page.getByText(t("alerts.push.undetermined.title"))).toBeVisible();
  await capture("team-push-prompt");
  await page.getByRole("button", { name: t("alerts.push.notNow") }).click();
  await expect(page.getByText(t("team.mode.live"), { exact: true })).toBeVisible();
  await capture("team");

  const outsideChip = page.getByRole("button", {
    name: t("team.filters.outside", { total: 1 }),
    exact: true,
  });
  await outsideChip.click();
  await capture("team-filtered");
  await outsideChip.click();

  await page.getByRole("button", { name: t("team.search") }).click();
  await capture("team-search");
  await page.getByRole("searchbox").fill("Zacarías");
  await capture("team-no-matches");
  await page.getByRole("button", { name: t("team.showEveryone") }).click();

  await phone.setAirplaneMode(true);
  await phone.setDeviceState({ inForeground: false });
  await phone.setDeviceState({ inForeground: true });
  await expect(page.getByText(t("team.mode.stale"))).toBeVisible();
  await capture("team-offline");

  await phone.setAirplaneMode(false);
  await phone.openTab(t("tabs.alerts"));
  await expect(page.getByText(t("alerts.openSection"))).toBeVisible();
  await capture("alerts-push-prompt");
  await page.getByRole("button", { name: t("alerts.push.undetermined.action") }).click();
  await phone.dialog.pressButton("Allow");
  await expect(page.getByText(t("alerts.push.undetermined.title"))).toBeHidden();
  await capture("alerts");
});

test("team map, tracking problems and no map", async ({
  organisation,
  openApi,
  openPhone,
  clock,
  capture,
  t,
}) => {
  const { zone, supervisor, worker } = await organisation.createTeam();
  await organisation.createSchedule(worker, [await organisation.createStore()]);
  await clock.setTime("10:00");
  const members = [
    {
      name: "Guadalupe Fernández de Córdoba y Villaseñor",
      time: "09:20",
      trackingMode: "stopped",
      position: OUTSIDE_ZONE,
    },
    { name: "Paula Núñez", time: "09:55", trackingMode: "foreground", position: INSIDE_ZONE },
    {
      name: "Andrés Toro",
      time: "09:58",
      trackingMode: "background",
      position: moveNorth(INSIDE_ZONE, 10),
    },
  ] as const;
  for (const { name, time, trackingMode, position } of members) {
    const api = await openApi(
      await organisation.createWorker({ name, zoneId: zone.id, supervisorId: supervisor.id }),
    );
    const fix = {
      ...position,
      at: buildTimestamp(time),
      accuracyM: 10,
      locationMocked: trackingMode === "background",
    };
    await api.createAttendanceEvent({ body: { id: randomUUID(), type: "clock_in", ...fix } });
    await api.uploadPings({ body: { pings: [], trackingMode } });
  }

  const phone = await openPhone(supervisor);
  await phone.page.getByRole("button", { name: t("team.cluster", { total: 2 }) }).click();
  await expect(phone.page.getByText(t("team.clusterTitle"))).toBeVisible();
  await capture("team-cluster");

  await phone.setDeviceState({ mapAvailable: false });
  await phone.network.failRequests("GET /live/stream");
  await phone.restartApp();
  await expect(phone.page.getByText(t("team.mode.polling"))).toBeInViewport();
  await capture("team-map-unavailable");
});

test("team map and alerts, loading, failed and empty", async ({
  organisation,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(undefined, { notificationsPermission: "denied" });
  const { page, network } = phone;
  await network.stallRequests("GET /pings/latest");
  await phone.signIn(await organisation.createSupervisor());
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("team-loading");

  await network.restoreRequests();
  await expect(page.getByText(t("team.empty.title"))).toBeVisible();
  await capture("team-empty");

  await phone.openTab(t("tabs.alerts"));
  await expect(page.getByText(t("alerts.empty.title"))).toBeVisible();
  await capture("alerts-empty");

  await network.failRequests("GET /pings/latest");
  await phone.restartApp();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await capture("team-error");
});
