import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { Api, AttendanceEvent, Store } from "@/api/generated";

import { buildTimestamp, expect, INSIDE_ZONE, test } from "./support";
import { clockIn } from "./support/clockIn";

const TOMORROW = "2026-03-17";

function createAttendanceEvent(api: Api, type: AttendanceEvent["type"], time: string) {
  const body = { id: randomUUID(), type, at: buildTimestamp(time), ...INSIDE_ZONE, accuracyM: 10 };
  return api.createAttendanceEvent({ body });
}

async function completeVisit(api: Api, store: Store, checkInTime: string, checkOutTime: string) {
  const id = randomUUID();
  const position = { checkInLat: store.lat, checkInLng: store.lng };
  await api.createVisit({
    body: { id, storeId: store.id, checkInAt: buildTimestamp(checkInTime), ...position },
  });
  await api.checkOutVisit({ path: { id }, body: { checkOutAt: buildTimestamp(checkOutTime) } });
}

function getDayRow(page: Page) {
  return page.getByRole("button", { name: /Lucía Ríos.*Mon 16 Mar/ });
}

async function downloadExport(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test("acceptance check 3: a clock-in at 09:15 is flagged late in the daily report", async ({
  organisation,
  openPhone,
  clock,
}) => {
  await organisation.api.updateOrganisation({
    body: { workdayStart: "09:00", lateToleranceMin: 10 },
  });
  const { worker, supervisor } = await organisation.createTeam();
  const workerPhone = await openPhone(worker);
  await clock.setTime("09:15");
  await clockIn(workerPhone);
  await expect
    .poll(async () => (await organisation.api.listAttendanceEvents()).data.items)
    .toHaveLength(1);

  const phone = await openPhone(supervisor);
  await phone.openTab("Reports");

  await expect(getDayRow(phone.page)).toContainText("09:15");
  await expect(getDayRow(phone.page).getByText("Late", { exact: true })).toBeVisible();
});

test("acceptance check 10: 2 of 3 stops visited shows the third as unvisited and 67% coverage", async ({
  organisation,
  openApi,
  openPhone,
  clock,
}) => {
  const { worker, supervisor } = await organisation.createTeam();
  const storeA = await organisation.createStore({ name: "Store A" });
  const storeB = await organisation.createStore({ name: "Store B" });
  const storeC = await organisation.createStore({ name: "Store C" });
  await organisation.createSchedule(worker, [storeA, storeB, storeC]);
  await clock.setTime("12:00");
  const api = await openApi(worker);
  await completeVisit(api, storeA, "10:00", "10:20");
  await completeVisit(api, storeB, "11:00", "11:20");
  await clock.setTime("08:00", TOMORROW);

  const phone = await openPhone(supervisor);
  await phone.openTab("Reports");
  await phone.openTab("Visits");

  const { page } = phone;
  await expect(page.getByRole("img", { name: "Coverage: 67%" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Unvisited", selected: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Store / })).toHaveText([/^Store C/]);
});

test("correcting a forgotten clock-out changes the reported hours", async ({
  organisation,
  openApi,
  openPhone,
  clock,
}) => {
  const { worker, supervisor } = await organisation.createTeam();
  await createAttendanceEvent(await openApi(worker), "clock_in", "09:00");
  await clock.setTime("08:00", TOMORROW);
  const phone = await openPhone(supervisor);
  const { page } = phone;
  await phone.openTab("Reports");
  await page.getByRole("button", { name: "Previous period" }).click();
  await expect(getDayRow(page)).toContainText(/14 h 59 min.*09:00–23:59.*auto/);

  await getDayRow(page).click();
  await page.getByRole("button", { name: "Correct hours" }).click();
  await page.getByRole("button", { name: /^Clock-out/ }).click();
  await phone.dialog.pickTime("17:30");
  await page.getByRole("textbox", { name: "Reason" }).fill("Forgot to clock out");
  await page.getByRole("button", { name: "Save correction" }).click();
  await expect(page.getByText("Corrected by Carlos Peña")).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await expect(getDayRow(page)).toContainText(/8 h 30 min.*09:00–17:30.*Corrected/);
  await phone.openTab("Weekly");
  await expect(
    page.getByRole("button", { name: "Lucía Ríos 8 h 30 min 1 day present" }),
  ).toBeVisible();
});

test.describe("an export built by the Celery worker", () => {
  test.beforeEach(async ({ organisation, openApi, clock }) => {
    const worker = await organisation.createWorker({ code: "007" });
    await clock.setTime("18:30");
    const api = await openApi(worker);
    await createAttendanceEvent(api, "clock_in", "09:00");
    await createAttendanceEvent(api, "clock_out", "18:30");
  });

  test("holds a half-month's totals as CSV", async ({ organisation, openPhone }) => {
    const phone = await openPhone(organisation.admin);
    const { page } = phone;
    await phone.openTab("Reports");
    await page.getByRole("button", { name: "Export" }).click();
    await page.getByRole("radio", { name: "Totals per person" }).click();
    await page.getByRole("button", { name: "16–31 Mar" }).click();
    await phone.openTab("CSV");

    const file = await downloadExport(page, "Export 16–31 Mar");

    expect(file.name).toBe("Hours_per_person_2026-03-16_2026-03-31.csv");
    expect(file.content.toString().split("\r\n")[1]).toBe(
      "007,Lucía Ríos,2026-03-16,2026-03-31,9.5,0.0,34200,1,0,0,0,0",
    );
  });

  test.describe("on a Spanish phone", () => {
    test.use({ locale: "es-MX" });

    test("is a workbook in Spanish", async ({ organisation, openPhone }) => {
      const phone = await openPhone(organisation.admin);
      await phone.openTab("Reportes");
      await phone.page.getByRole("button", { name: "Exportar" }).click();

      const file = await downloadExport(phone.page, "Exportar Lun 16 mar");

      expect(file.name).toBe("Asistencia_2026-03-16_2026-03-16.xlsx");
      expect(file.content.includes("xl/worksheets/sheet1.xml")).toBe(true);
    });
  });
});
