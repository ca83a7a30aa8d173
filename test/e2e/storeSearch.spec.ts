import { expect, INSIDE_ZONE, moveNorth, test } from "./support";
import { createVisitSteps } from "./support/visitSteps";

test("acceptance check 11: filtering 20 stores by chain X lists exactly its 5", async ({
  organisation,
  openPhone,
}) => {
  for (let number = 1; number <= 20; number += 1) {
    const chain = number % 4 === 0 ? "X" : "X Express";
    await organisation.createStore({
      name: `Store ${number}`,
      chain,
      ...moveNorth(INSIDE_ZONE, number * 100),
    });
  }
  const phone = await openPhone(await organisation.createWorker());
  const { page } = phone;
  await phone.openTab("Stores");
  await expect(page.getByText("20 stores · nearest first")).toBeVisible();

  await page.getByRole("button", { name: "Chain" }).click();
  await page.getByRole("radio", { name: "X", exact: true }).click();

  await expect(page.getByText("5 stores · nearest first")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Store \d+/ })).toHaveCount(5);
  await expect(page.getByRole("button", { name: /^Store (4|8|12|16|20) / })).toHaveCount(5);
});

test("a visit to a store found off the route is recorded as unplanned", async ({
  organisation,
  openPhone,
  t,
}) => {
  const worker = await organisation.createWorker();
  await organisation.createSchedule(worker, [await organisation.createStore()]);
  await organisation.createStore({ name: "Abarrotes Doña Inés" });
  const phone = await openPhone(worker);
  const steps = createVisitSteps(phone, t);

  await phone.openTab("Stores");
  await phone.page.getByRole("searchbox").fill("abarotes ines");
  await expect(phone.page.getByText("1 close match")).toBeVisible();
  await steps.openRow("Abarrotes Doña Inés");
  await expect(phone.page.getByText("It will be recorded as an unplanned visit.")).toBeVisible();
  await steps.pressButton("Start visit");
  await steps.checkIn();
  await steps.checkOut();

  await expect
    .poll(async () => (await organisation.api.listVisits()).data.items)
    .toMatchObject([{ storeName: "Abarrotes Doña Inés", planned: false, status: "completed" }]);
});

test("a search made at the end of a long list shows its nearest match", async ({
  organisation,
  openPhone,
}) => {
  for (let number = 1; number <= 110; number += 1) {
    await organisation.createStore({
      name: `Store ${number}`,
      ...moveNorth(INSIDE_ZONE, number * 100),
    });
  }
  const phone = await openPhone(await organisation.createWorker());
  const { page } = phone;
  const nearestStore = page.getByText("Store 1", { exact: true });
  await phone.openTab("Stores");
  await nearestStore.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await page.getByText("Store 110").isVisible()).toBe(true);
  }).toPass();

  await page.getByRole("searchbox").fill("mercadia");

  await expect(nearestStore).toBeInViewport();
});
