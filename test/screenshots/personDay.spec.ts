import { randomUUID } from "node:crypto";

import type { Api } from "@/api/generated";
import { addCalendarDays } from "@/lib/dates";

import { buildTimestamp, expect, test, TODAY } from "./support";

const HISTORY_QUERY = { startDate: addCalendarDays(TODAY, -35), endDate: TODAY, limit: 1000 };

async function recordCancelledVisit(api: Api) {
  const [{ storeId, lat, lng }] = (await api.listRouteStops()).data.items;
  const id = randomUUID();
  await api.createVisit({
    body: { id, storeId, checkInAt: buildTimestamp("09:10"), checkInLat: lat, checkInLng: lng },
  });
  const body = { cancelledAt: buildTimestamp("09:14"), reason: "Cerrada por inventario" };
  return (await api.cancelVisit({ path: { id }, body })).data;
}

test("a person's day and its correction", async ({ demo, openPhone, capture, t }) => {
  const { api } = demo.organisation;
  const [breach] = (await api.listBreaches({ query: { state: "open" } })).data.items;
  const report = await api.getAttendanceReport({ query: { ...HISTORY_QUERY, period: "daily" } });
  const days = report.data.items.filter((item) => item.kind === "day");
  const autoClosedDay = days.find((day) => day.autoClosed)!;
  const absentDay = days.find((day) => day.absent)!;
  const phone = await openPhone(demo.admin);
  const { page, network } = phone;
  const correctButton = page.getByRole("button", { name: t("personDay.correction.title") });
  const saveButton = page.getByRole("button", { name: t("personDay.correction.save") });

  await network.stallRequests("GET /visits");
  await phone.openPath(`/person/${breach.userId}`);
  await expect(page.getByRole("heading", { name: breach.userName })).toBeVisible();
  await capture("person-day-loading");
  await network.restoreRequests();
  await expect(correctButton).toBeVisible();
  await capture("person-day");

  await page.getByRole("button", { name: t("personDay.map.expand") }).click();
  await capture("person-day-map");
  await page.getByRole("button", { name: t("personDay.map.collapse") }).click();
  await page.getByRole("button", { name: t("personDay.stops.next", { store: "" }) }).click();
  await capture("person-day-stops");
  await page.getByRole("button", { name: t("common.close") }).click();

  await phone.openPath(`/person/${absentDay.userId}?date=${absentDay.date}`);
  await expect(page.getByText(t("reports.flags.absent.label"))).toBeVisible();
  await capture("person-day-absent");

  await phone.openPath(`/person/${autoClosedDay.userId}?date=${autoClosedDay.date}`);
  await expect(page.getByText(t("personDay.timeline.noClockOut"))).toBeVisible();
  await capture("person-day-auto-closed");

  await correctButton.click();
  await saveButton.click();
  await expect(page.getByText(t("personDay.correction.reasonRequired"))).toBeVisible();
  await capture("correction-invalid");
  await page.getByRole("button", { name: `${t("personDay.correction.clockOut")}:` }).click();
  await phone.dialog.pickTime("17:30");
  await page
    .getByRole("textbox")
    .fill("Olvidó marcar salida; lo confirmó el gerente de la tienda.");
  await capture("correction");
  await saveButton.click();
  await expect(
    page.getByText(t("personDay.timeline.clockOutSet", { time: "17:30" })),
  ).toBeVisible();
  await page.getByText(demo.admin.name).scrollIntoViewIfNeeded();
  await capture("person-day-corrected");
});

test("visit detail", async ({ demo, openApi, openPhone, capture, t }) => {
  const query = { ...HISTORY_QUERY, startDate: addCalendarDays(TODAY, -10) };
  const visits = (await demo.organisation.api.listVisits({ query })).data.items;
  const phone = await openPhone(demo.admin);
  const { page } = phone;
  const visitsByName = {
    "visit-detail-far": visits.find((visit) => visit.far)!,
    "visit-detail-cancelled": await recordCancelledVisit(await openApi(demo.worker)),
    "visit-detail": visits.find((visit) => visit.photoCount > 1)!,
  };
  for (const [name, visit] of Object.entries(visitsByName)) {
    await phone.openPath(`/visit/${visit.id}`);
    await expect(page.getByRole("heading", { name: visit.storeName })).toBeVisible();
    await expect(page.getByRole("img", { name: visit.storeName })).toBeVisible();
    await capture(name);
  }

  await page.mouse.move(10, 400);
  await page.mouse.wheel(0, 520);
  await capture("visit-detail-answers");
  await page
    .getByRole("button", { name: t("camera.viewer.position", { number: 1, total: "" }) })
    .first()
    .click();
  await expect(page.getByRole("dialog").locator("img").first()).toBeVisible();
  await expect(page.getByRole("dialog").getByRole("progressbar")).toHaveCount(0);
  await capture("visit-detail-photo-viewer");
});
