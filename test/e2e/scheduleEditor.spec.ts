import { expect, INSIDE_ZONE, moveNorth, type Phone, test, type TestOrganisation } from "./support";
import { getButton } from "./support/adminSteps";
import { dragRow } from "./support/builderSteps";

/** The stores are on one line, and the schedule visits the farthest one second. */
async function createDetourSchedule(organisation: TestOrganisation) {
  const stores = await Promise.all([
    organisation.createStore({ name: "South" }),
    organisation.createStore({ name: "North", ...moveNorth(INSIDE_ZONE, 2000) }),
    organisation.createStore({ name: "Middle", ...moveNorth(INSIDE_ZONE, 500) }),
  ]);
  return organisation.createSchedule(await organisation.createWorker(), stores);
}

async function saveSchedule(phone: Phone) {
  await getButton(phone, "Save schedule").click();
  await expect(getButton(phone, "Save schedule")).toBeHidden();
}

test("dragging a stop changes the saved order", async ({ organisation, openPhone, t }) => {
  const { id, storeIds } = await createDetourSchedule(organisation);
  const [southId, northId, middleId] = storeIds;
  const phone = await openPhone(organisation.admin);
  await phone.openPath(`/admin/schedules/${id}`);
  await expect(getButton(phone, "Apply")).toBeVisible();

  await dragRow(phone, t, "South", "Middle");
  await phone.page.mouse.up();
  await expect(phone.page.getByRole("button", { name: "3 South" })).toBeVisible();
  await saveSchedule(phone);

  const { data } = await organisation.api.getSchedule({ path: { id } });
  expect(data.storeIds).toEqual([northId, middleId, southId]);
});

test("the suggested order removes a detour", async ({ organisation, openPhone }) => {
  const { id, storeIds } = await createDetourSchedule(organisation);
  const [southId, northId, middleId] = storeIds;
  const phone = await openPhone(organisation.admin);
  await phone.openPath(`/admin/schedules/${id}`);
  await expect(phone.page.getByText("Saves 1.5 km of 3.5 km")).toBeVisible();

  await getButton(phone, "Apply").click();
  await saveSchedule(phone);

  const { data } = await organisation.api.getSchedule({ path: { id } });
  expect(data.storeIds).toEqual([southId, middleId, northId]);
});
