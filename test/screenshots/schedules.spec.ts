import {
  expect,
  INSIDE_ZONE,
  moveNorth,
  OUTSIDE_ZONE,
  test,
  type TestOrganisation,
} from "./support";
import { getButton, openCatalogue } from "../e2e/support/adminSteps";
import { dragRow, finishSheet } from "../e2e/support/builderSteps";

const STORES = [
  { name: "Mercadia Durango", address: "Durango 230", ...moveNorth(INSIDE_ZONE, -900) },
  { name: "Farmasol Mazatlán", address: "Av. Mazatlán 15", ...moveNorth(INSIDE_ZONE, 900) },
  { name: "La Esquina Orizaba", address: "Orizaba 101", ...moveNorth(INSIDE_ZONE, -400) },
  { name: "Farmasol Sonora", address: "Av. Sonora 84", ...moveNorth(INSIDE_ZONE, 500) },
];

async function createSchedules(organisation: TestOrganisation) {
  const { worker } = await organisation.createTeam();
  const otherWorker = await organisation.createWorker({ name: "Diego Mora" });
  const stores = await Promise.all(STORES.map((store) => organisation.createStore(store)));
  await organisation.createStore({
    name: "Abarrotes y Cremería Santa María la Ribera",
    ...OUTSIDE_ZONE,
  });
  await organisation.createSchedule(worker, stores, { weekdays: [1, 4] });
  await organisation.createSchedule(otherWorker, stores, {
    weekdays: [1, 2, 3, 4, 5],
    validFrom: "2026-04-01",
  });
  await organisation.createSchedule(otherWorker, stores, {
    validFrom: "2026-01-05",
    validTo: "2026-02-28",
  });
}

test("a new schedule", async ({ organisation, openPhone, capture, t }) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openCatalogue(phone, t, "schedules");
  await expect(page.getByText(t("schedules.list.emptyTitle"))).toBeVisible();
  await capture("schedules-empty");

  await getButton(phone, t("schedules.list.add")).click();
  await capture("schedule-new");
  await getButton(phone, t("schedules.stops.add")).click();
  await getButton(phone, t("storeEditor.list.add")).hover();
  await capture("schedule-store-picker-empty");
  await finishSheet(phone, t);

  await getButton(phone, t("schedules.save")).click();
  await expect(page.getByText(t("schedules.weekdaysRequired"))).toBeVisible();
  await capture("schedule-invalid");

  await page.getByText(t("schedules.dates.openEnded")).click();
  await page.getByRole("switch").click();
  await getButton(phone, t("common.done")).hover();
  await capture("schedule-dates");
});

test("an existing schedule", async ({ organisation, openPhone, capture, t }) => {
  await createSchedules(organisation);
  const phone = await openPhone(organisation.admin);
  const { page, network } = phone;
  await phone.openTab(t("tabs.manage"));
  await openCatalogue(phone, t, "schedules");
  const scheduleRow = page.getByRole("button", { name: "Lucía Ríos" });
  await expect(scheduleRow).toBeVisible();
  await capture("schedules");

  await network.failRequests("GET /stores");
  await scheduleRow.click();
  await expect(page.getByText(t("schedules.stops.loadFailed"))).toBeVisible();
  await capture("schedule-stores-failed");

  await network.restoreRequests();
  await getButton(phone, t("common.retry")).click();
  await expect(page.getByText("Durango 230")).toBeVisible();
  await capture("schedule");

  // A drag that starts at the bottom edge would scroll the list.
  await getButton(phone, t("schedules.stops.add")).hover();
  await dragRow(phone, t, "Farmasol Mazatlán", "Mercadia Durango");
  await capture("schedule-dragging");
  await page.mouse.up();
  await expect(page.getByRole("button", { name: "1 Farmasol Mazatlán" })).toBeVisible();

  await getButton(phone, t("schedules.stops.add")).click();
  await page.getByRole("checkbox", { name: "Abarrotes" }).click();
  await capture("schedule-store-picker");
  await finishSheet(phone, t);
  await page.getByText(t("schedules.outsideZone.message")).hover();
  await capture("schedule-outside-zone");
  await getButton(phone, t("manage.deletion.action")).hover();
  await capture("schedule-last-stops");
});
