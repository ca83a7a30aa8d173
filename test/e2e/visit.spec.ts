import { expect, moveNorth, test } from "./support";
import { fetchContentTypes } from "./support/media";
import { createVisitSteps } from "./support/visitSteps";

const PHOTO_FIELD = { key: "shelf", label: "Shelf", type: "photo" };
const DISPLAYS_FIELD = {
  key: "displays",
  label: "Which displays are in place?",
  type: "multiple_choice",
  options: ["End cap", "Floor stand", "Branded cooler"],
  requiredField: true,
};

/** Opens the only stop of a new worker's route. Create the forms first. */
async function openOnlyStop({ organisation, openPhone, t }) {
  const worker = await organisation.createWorker();
  const store = await organisation.createStore({ radiusM: 150 });
  await organisation.createSchedule(worker, [store]);
  const phone = await openPhone(worker);
  const steps = createVisitSteps(phone, t);
  await steps.openStop(store.name);
  return { worker, store, phone, steps, page: phone.page };
}

/** Creates a form whose only field lists `productCount` new products, and returns their ids. */
async function createStockForm(organisation, productCount) {
  const productIds = [];
  for (let index = 0; index < productCount; index += 1) {
    productIds.push((await organisation.createProduct({ name: `Product ${index}` })).id);
  }
  const field = { key: "stock", label: "Stock", type: "product_list", productIds, max: 99 };
  await organisation.createForm({ fields: [field] });
  return productIds;
}

async function listVisits({ api }) {
  return (await api.listVisits()).data.items;
}

async function listCaptures({ api }) {
  return (await api.listCaptures()).data.items;
}

test("acceptance check 5: a far check-in needs a reason", async ({
  organisation,
  openPhone,
  t,
}) => {
  const { store, phone, steps, page } = await openOnlyStop({ organisation, openPhone, t });
  await phone.setPosition(moveNorth(store, 400));
  await expect(page.getByText("You are 400 m from this store")).toBeVisible();

  await steps.pressButton("Check in");
  await expect(page.getByText("Choose or write a reason.")).toBeVisible();
  expect(await listVisits(organisation)).toEqual([]);

  await steps.enterText("Reason", "Entrance is on the next block");
  await steps.checkIn();
  await expect
    .poll(() => listVisits(organisation))
    .toMatchObject([
      { distanceM: expect.closeTo(400, 0), farReason: "Entrance is on the next block" },
    ]);
});

test("acceptance check 6: check-out is refused and names the required form", async ({
  organisation,
  openPhone,
  t,
}) => {
  await organisation.createForm({ name: "Price check", required: true });
  const { steps, page } = await openOnlyStop({ organisation, openPhone, t });
  await steps.checkIn();

  await steps.pressButton("Check out");

  await expect(page.getByText("Finish Price check first")).toBeVisible();
  await expect.poll(() => listVisits(organisation)).toMatchObject([{ status: "in_progress" }]);
});

test("acceptance check 7: a required multiple choice needs an option and stores two", async ({
  organisation,
  openPhone,
  t,
}) => {
  await organisation.createForm({ fields: [DISPLAYS_FIELD] });
  const { steps, page } = await openOnlyStop({ organisation, openPhone, t });
  await steps.checkIn();
  await steps.openRow("Shelf check");

  await steps.pressButton("Save");
  await expect(page.getByText("Choose at least one option.")).toBeVisible();

  await page.getByRole("checkbox", { name: "End cap" }).click();
  await page.getByRole("checkbox", { name: "Branded cooler" }).click();
  await steps.saveAnswers();
  await expect
    .poll(() => listCaptures(organisation))
    .toMatchObject([{ values: { displays: ["End cap", "Branded cooler"] } }]);
});

test("acceptance check 9: an offline visit with two photos syncs, and the photos open", async ({
  organisation,
  openPhone,
  t,
}) => {
  await organisation.createForm({ fields: [PHOTO_FIELD] });
  const { phone, steps } = await openOnlyStop({ organisation, openPhone, t });
  await phone.setAirplaneMode(true);

  await steps.checkIn();
  await steps.openRow("Shelf check");
  await steps.addPhoto();
  await steps.addPhoto();
  await steps.saveAnswers();
  await steps.checkOut();
  await phone.openTab("Home");
  await expect(steps.getButton("3 pending")).toBeVisible();
  expect(await listVisits(organisation)).toEqual([]);

  await phone.setAirplaneMode(false);
  await expect(steps.getButton("Synced")).toBeVisible();
  expect(await listVisits(organisation)).toMatchObject([{ status: "completed", photoCount: 2 }]);

  const [{ photoUrls }] = await listCaptures(organisation);
  expect(await fetchContentTypes(organisation.api, photoUrls)).toEqual([
    "image/jpeg",
    "image/jpeg",
  ]);
});

test("saving scrolls a list of 300 products to the invalid one", async ({
  organisation,
  openPhone,
  t,
}) => {
  await createStockForm(organisation, 300);
  const { steps, page } = await openOnlyStop({ organisation, openPhone, t });
  await steps.checkIn();
  await steps.openRow("Shelf check");
  await page.getByRole("searchbox").fill("product 250");
  await steps.enterText("Product 250", "100");

  await steps.pressButton("Save");

  await expect(page.getByText("Enter a number up to 99.")).toBeInViewport();
});

test("the keyboard's Next key moves through a product list", async ({
  organisation,
  openPhone,
  t,
}) => {
  const productIds = await createStockForm(organisation, 30);
  const { steps, page } = await openOnlyStop({ organisation, openPhone, t });
  await steps.checkIn();
  await steps.openRow("Shelf check");

  await page.getByRole("textbox", { name: "Product 0" }).click();
  for (let index = 0; index < 30; index += 1) {
    await expect(
      page.getByRole("textbox", { name: `Product ${index}`, exact: true }),
    ).toBeFocused();
    await page.keyboard.type(`${index}\n`);
  }
  await steps.saveAnswers();

  const stock = Object.fromEntries(productIds.map((id, index) => [id, index]));
  await expect.poll(() => listCaptures(organisation)).toMatchObject([{ values: { stock } }]);
});

test("a swipe in the photo viewer shows the next photo", async ({ organisation, openPhone, t }) => {
  await organisation.createForm({ fields: [PHOTO_FIELD] });
  const { steps, page } = await openOnlyStop({ organisation, openPhone, t });
  await steps.checkIn();
  await steps.openRow("Shelf check");
  await steps.addPhoto();
  await steps.addPhoto();
  await steps.pressButton("Photo 1 of 2");
  await expect(page.getByRole("dialog").getByRole("img", { name: "Photo 1 of 2" })).toBeVisible();

  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText("Photo 2 of 2")).toBeVisible();
});
