import { expect, test } from "./support";

test("acceptance check 4: Monday's three stops appear in order, all pending", async ({
  organisation,
  openPhone,
}) => {
  const { worker } = await organisation.createTeam();
  const storeC = await organisation.createStore({ name: "Store C" });
  const storeA = await organisation.createStore({ name: "Store A" });
  const storeB = await organisation.createStore({ name: "Store B" });
  await organisation.createSchedule(worker, [storeA, storeB, storeC], { weekdays: [1] });
  const phone = await openPhone(worker);

  await phone.openTab("Route");

  await expect(phone.page.getByRole("button", { name: /Store [ABC]/ })).toHaveText([
    /^1Store A.*Pending/,
    /^2Store B.*Pending/,
    /^3Store C.*Pending/,
  ]);
});
