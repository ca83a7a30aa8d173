import { MINUTE_MS } from "@/lib/dates";

import { expect, OUTSIDE_ZONE, test } from "./support";
import { clockIn } from "./support/clockIn";

test("acceptance check 1: a clock-in in zone is stored and Home shows On duty", async ({
  organisation,
  openPhone,
}) => {
  const { worker } = await organisation.createTeam();

  await clockIn(await openPhone(worker));

  await expect
    .poll(async () => (await organisation.api.listAttendanceEvents()).data.items)
    .toMatchObject([
      { userId: worker.id, type: "clock_in", inZone: true, lat: 19.44, lng: -99.14 },
    ]);
});

test('acceptance check 2: an accuracy of 250 m blocks the save and shows "Retry GPS"', async ({
  organisation,
  openPhone,
}) => {
  const { worker } = await organisation.createTeam();
  const { page } = await openPhone(worker, { accuracyM: 250 });

  await page.getByRole("button", { name: "Clock in" }).click();

  await expect(page.getByRole("button", { name: "Retry GPS" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Clock in" })).toBeDisabled();
});

test("a move in the background reaches the server as a ping", async ({
  organisation,
  openPhone,
  clock,
}) => {
  const { worker } = await organisation.createTeam();
  const phone = await openPhone(worker);
  await clockIn(phone);

  await phone.setDeviceState({ inForeground: false });
  await clock.advanceTime(MINUTE_MS);
  await phone.setPosition(OUTSIDE_ZONE);

  await expect
    .poll(async () =>
      (await organisation.api.listPings({ query: { userId: worker.id } })).data.items.at(-1),
    )
    .toMatchObject({ lat: 19.46, lng: -99.14, inZone: false });
});

test("clocking out ends tracking and the working day", async ({
  organisation,
  openPhone,
  clock,
}) => {
  const { worker } = await organisation.createTeam();
  const phone = await openPhone(worker);
  const { page } = phone;
  await clockIn(phone);
  await clock.setTime("18:30");

  await page.getByRole("button", { name: "Clock out" }).click();
  await expect(page.getByText("Inside your zone")).toBeVisible();
  await page.getByRole("button", { name: "Clock out" }).click();
  await phone.dialog.pressButton("Clock out");

  await expect(page.getByText("day finished")).toBeVisible();
  await expect
    .poll(() => phone.getDeviceState())
    .toMatchObject({ backgroundUpdatesRunning: false });
  await expect
    .poll(async () => (await organisation.api.listAttendanceEvents()).data.items)
    .toMatchObject([{ type: "clock_in" }, { type: "clock_out", date: "2026-03-16" }]);
});
