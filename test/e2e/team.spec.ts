import { randomUUID } from "node:crypto";

import type { Api } from "@/api/generated";
import { SECOND_MS } from "@/lib/dates";

import { buildTimestamp, expect, INSIDE_ZONE, OUTSIDE_ZONE, type Phone, test } from "./support";
import { clockIn } from "./support/clockIn";

const GREEN = "rgb(20, 115, 63)";
const RED = "rgb(191, 42, 34)";

function getPinDisc({ page }: Phone) {
  return page
    .getByLabel(/^Lucía Ríos, /)
    .getByText("LR")
    .locator("..");
}

function uploadClockIn(api: Api) {
  const fix = { ...INSIDE_ZONE, accuracyM: 10, at: buildTimestamp("09:00") };
  return api.createAttendanceEvent({ body: { id: randomUUID(), type: "clock_in", ...fix } });
}

test("acceptance check 1: a clock-in in zone shows a green pin on the supervisor's map", async ({
  organisation,
  openPhone,
}) => {
  const { supervisor, worker } = await organisation.createTeam();
  const supervisorPhone = await openPhone(supervisor);
  await expect(supervisorPhone.page.getByText("Live", { exact: true })).toBeVisible();
  await expect(supervisorPhone.page.getByText("Not started", { exact: true })).toBeVisible();

  await clockIn(await openPhone(worker));

  await expect(getPinDisc(supervisorPhone)).toHaveCSS("background-color", GREEN);
  await expect(supervisorPhone.page.getByRole("button", { name: "1 in zone" })).toBeVisible();
});

test("acceptance check 8: two pings outside open a breach with a push, and returning closes it", async ({
  organisation,
  openPhone,
  clock,
  server,
}) => {
  const { supervisor, worker } = await organisation.createTeam();
  const supervisorPhone = await openPhone(supervisor);
  const workerPhone = await openPhone(worker);
  const { page } = supervisorPhone;
  await clockIn(workerPhone);

  await clock.setTime("09:03");
  await workerPhone.setPosition(OUTSIDE_ZONE);
  await expect(getPinDisc(supervisorPhone)).toHaveCSS("background-color", RED);
  await clock.setTime("09:09");

  await expect(page.getByRole("tab", { name: "Alerts, 1 open" })).toBeVisible();
  const { pushToken } = await supervisorPhone.getDeviceState();
  await expect
    .poll(() => server.listPushes())
    .toMatchObject([{ token: pushToken, data: { userId: worker.id } }]);

  await supervisorPhone.openTab("Alerts");
  await expect(page.getByText("Centro · since 09:03")).toBeVisible();
  await clock.setTime("09:12");
  await clock.advanceTime(30 * SECOND_MS);
  await workerPhone.setPosition(INSIDE_ZONE);
  await expect(
    page.getByRole("button", { name: "Centro · 09:03–09:12 9 min Closed" }),
  ).toBeVisible();

  const [push] = await server.listPushes();
  await supervisorPhone.tapNotification(push.data);
  await expect(page.getByRole("heading", { name: "Lucía Ríos" })).toBeVisible();
  await expect(page.getByText("Outside for 9 min, until 09:12")).toBeVisible();
});

test("the map polls while the stream is down, and goes live when it returns", async ({
  organisation,
  openApi,
  openPhone,
  clock,
}) => {
  const { supervisor, worker } = await organisation.createTeam();
  const phone = await openPhone();
  await phone.network.failRequests("GET /live/stream");
  await phone.signIn(supervisor);
  await expect(phone.page.getByText("Every 30 s")).toBeVisible();

  await uploadClockIn(await openApi(worker));
  await clock.advanceTime(30 * SECOND_MS);
  await expect(getPinDisc(phone)).toHaveCSS("background-color", GREEN);

  await phone.network.restoreRequests();
  await clock.advanceTime(60 * SECOND_MS);
  await expect(phone.page.getByText("Live", { exact: true })).toBeVisible();
});

test("a supervisor corrects a forgotten clock-out, and the report follows", async ({
  organisation,
  openApi,
  openPhone,
  clock,
}) => {
  const { supervisor, worker } = await organisation.createTeam();
  await uploadClockIn(await openApi(worker));
  await clock.setTime("08:00", "2026-03-17");
  const { page, dialog } = await openPhone(supervisor);
  await page.getByRole("button", { name: "Lucía Ríos" }).click();
  await page.getByRole("button", { name: "Date: Today" }).click();
  await dialog.pickDate("2026-03-16");
  await expect(page.getByLabel("On duty (auto): 14 h 59 min")).toBeVisible();

  await page.getByRole("button", { name: "Correct hours" }).click();
  await page.getByRole("button", { name: "Clock-out: Not recorded" }).click();
  await dialog.pickTime("17:30");
  await page.getByRole("textbox", { name: "Reason" }).fill("Forgot to clock out");
  await page.getByRole("button", { name: "Save correction" }).click();

  await expect(page.getByText("Corrected by Carlos Peña")).toBeVisible();
  await expect(page.getByLabel("On duty: 8 h 30 min")).toBeVisible();
  const api = await openApi(supervisor);
  const report = await api.getAttendanceReport({ query: { period: "daily", date: "2026-03-16" } });
  expect(report.data.items).toMatchObject([
    { workedHours: 8.5, corrected: true, autoClosed: false },
  ]);
});

test("the team sheet can be dragged over the map", async ({ organisation, openPhone }) => {
  const { page } = await openPhone((await organisation.createTeam()).supervisor);
  const badge = page.getByText("Live", { exact: true });

  await badge.hover();
  await page.mouse.down();
  await page.mouse.move(200, 100, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await badge.boundingBox())?.y).toBeLessThan(200);
});

test("the back button closes a person's enlarged map before their day", async ({
  organisation,
  openApi,
  openPhone,
}) => {
  const { supervisor, worker } = await organisation.createTeam();
  await uploadClockIn(await openApi(worker));
  const phone = await openPhone(supervisor);
  await phone.page.getByLabel("Lucía Ríos, In zone").click();
  await phone.page.getByRole("button", { name: "Enlarge the map" }).click();
  await expect(phone.page.getByText("Clocked in")).toBeHidden();

  await phone.pressBackButton();

  await expect(phone.page.getByText("Clocked in")).toBeVisible();
});
