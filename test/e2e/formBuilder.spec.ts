import { expect, test } from "./support";
import { fillField, getButton } from "./support/adminSteps";
import { startField } from "./support/builderSteps";

test("saving a long form scrolls to the message about its invalid field", async ({
  organisation,
  openPhone,
  t,
}) => {
  const fields = Array.from({ length: 15 }, (_, index) => ({
    key: `shelf${index}`,
    label: `Shelf ${index}`,
    type: "number" as const,
  }));
  const { id } = await organisation.createForm({ fields });
  const phone = await openPhone(organisation.admin);
  await phone.openPath(`/admin/forms/${id}`);
  await startField(phone, t, "forms", { type: "single_choice", label: "Shelf level" });
  await getButton(phone, "Close").click();

  await getButton(phone, "Save form").click();

  await expect(phone.page.getByText("Field 16 is not ready")).toBeInViewport();
});

test("a product is added from the empty picker without losing the field", async ({
  organisation,
  openPhone,
  t,
}) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  const productsField = page.getByRole("button", { name: t("formBuilder.products.choose") });
  await phone.openPath("/admin/forms/new");
  await startField(phone, t, "forms", { type: "product_list", label: "Shelf price" });
  await productsField.click();

  await getButton(phone, "Add product").click();
  await fillField(phone, "Product name", "Cola 600 ml");
  await fillField(phone, "SKU", "00412");
  await getButton(phone, "Save product").click();

  await expect(page.getByLabel("Field name")).toHaveValue("Shelf price");
  await productsField.click();
  await expect(page.getByRole("checkbox", { name: "Cola 600 ml" })).toBeVisible();
});
