import { expect, test } from "./support";
import { getButton } from "./support/adminSteps";
import { openImport, pickCsvFile } from "./support/importSteps";

test("the worker process imports the valid stores with a corrected mapping", async ({
  organisation,
  openPhone,
  t,
}) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openImport(phone, t, "stores");
  await pickCsvFile(phone, t, "lojas.csv", [
    "Código;Nome;Latitude;Longitude;Coluna 5",
    "007;São João;-23,55;-46,63;Mercadia",
    "008;Paulista;norte;-46,65;Mercadia",
  ]);
  await page.getByRole("button", { name: "Chain" }).click();
  await page.getByRole("radio", { name: "Coluna 5" }).click();
  await getButton(phone, "Continue").click();
  await expect(page.getByText("Row 3 · Latitude")).toBeVisible();

  await getButton(phone, "Import 1 row").click();
  await getButton(phone, "Done").click();

  await expect(page.getByRole("button", { name: "São João" })).toBeVisible();
  const { data } = await organisation.api.listStores();
  expect(data.items).toMatchObject([
    { code: "007", name: "São João", chain: "Mercadia", lat: -23.55, lng: -46.63 },
  ]);
});

test("a shared template imports as it is", async ({ organisation, openPhone, t }) => {
  const phone = await openPhone(organisation.admin);
  await openImport(phone, t, "products");
  const [download] = await Promise.all([
    phone.page.waitForEvent("download"),
    getButton(phone, "Get a template").click(),
  ]);

  await phone.pickFile(getButton(phone, "Choose file"), await download.path());
  await getButton(phone, "Continue").click();
  await getButton(phone, "Import 2 rows").click();

  await expect(phone.page.getByLabel("Added: 2")).toBeVisible();
});
