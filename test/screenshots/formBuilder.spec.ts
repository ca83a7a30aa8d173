import { expect, test, type TestOrganisation } from "./support";
import { getButton, openCatalogue } from "../e2e/support/adminSteps";
import { finishSheet, startField } from "../e2e/support/builderSteps";

async function createForms(organisation: TestOrganisation) {
  const products = await Promise.all(
    ["Mineral water 1 L", "Orange juice 500 ml"].map((name) =>
      organisation.createProduct({ name }),
    ),
  );
  const productIds = products.map(({ id }) => id);
  await organisation.createForm({ name: "Fridge audit" });
  await organisation.createForm({
    name: "Shelf check",
    required: true,
    fields: [
      { key: "facings", label: "Facings", type: "number", min: 0, max: 200, requiredField: true },
      { key: "prices", label: "Shelf price", type: "product_list", productIds, min: 0 },
      {
        key: "materials",
        label: "Materials on display",
        type: "multiple_choice",
        options: ["Poster", "Fridge", "Shelf strip"],
      },
      { key: "level", label: "Shelf level", type: "single_choice", options: ["Top", "Bottom"] },
      {
        key: "label",
        label: "Is the promotional price label visible from the aisle?",
        type: "yes_no",
      },
      { key: "photo", label: "Shelf photo", type: "photo" },
      { key: "notes", label: "Notes", type: "text" },
    ],
  });
}

test("a new form", async ({ organisation, openPhone, capture, t }) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openCatalogue(phone, t, "forms");
  await expect(page.getByText(t("formBuilder.forms.emptyTitle"))).toBeVisible();
  await capture("forms-empty");

  await getButton(phone, t("formBuilder.forms.add")).click();
  await capture("form-builder-new");
  await phone.openTab(t("formBuilder.modes.preview"));
  await capture("form-builder-preview-empty");
  await getButton(phone, t("formBuilder.forms.save")).click();
  await expect(page.getByText(t("manage.editor.nameRequired"))).toBeVisible();
  await capture("form-builder-invalid");

  await startField(phone, t, "forms", {
    type: "single_choice",
    label: "Shelf level",
    options: ["Top", "Top"],
  });
  await getButton(phone, t("common.done")).click();
  await expect(page.getByText(t("formBuilder.problems.duplicateOption"))).toBeVisible();
  await capture("form-builder-field-invalid");
  await getButton(phone, t("common.close")).click();
  await getButton(phone, t("formBuilder.forms.addField")).hover();
  await capture("form-builder-unfinished-field");

  await getButton(phone, t("formBuilder.forms.addField")).click();
  await page.getByText(t("formBuilder.types.number.description")).hover();
  await capture("form-builder-types");
});

test("an existing form", async ({ organisation, openPhone, capture, t }) => {
  await createForms(organisation);
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openCatalogue(phone, t, "forms");
  await expect(page.getByText("Shelf check")).toBeVisible();
  await capture("forms");

  await page.getByText("Shelf check").click();
  await expect(page.getByText("Facings")).toBeVisible();
  await capture("form-builder");

  const labelsByName = {
    number: "Facings",
    products: "Shelf price",
    options: "Materials on display",
  };
  for (const [name, label] of Object.entries(labelsByName)) {
    await page.getByText(label).click();
    await getButton(phone, t("common.done")).hover();
    await capture(`form-builder-field-${name}`);
    await finishSheet(phone, t);
  }

  await phone.openTab(t("formBuilder.modes.preview"));
  await expect(page.getByText("Mineral water 1 L")).toBeVisible();
  await capture("form-builder-preview");

  await phone.network.failRequests("PATCH /forms");
  await getButton(phone, t("formBuilder.forms.save")).click();
  await expect(page.getByText(t("common.saveFailed"))).toBeVisible();
  await getButton(phone, t("manage.deactivation.action")).hover();
  await capture("form-builder-save-failed");

  await getButton(phone, t("common.reorder.actions", { name: "Shelf level" })).click();
  await getButton(phone, t("common.reorder.up")).hover();
  await capture("form-builder-actions");
});

test("surveys", async ({ organisation, openPhone, capture, t }) => {
  const store = await organisation.createStore();
  await organisation.createSurvey({ storeIds: [store.id] });
  await organisation.createSurvey({ title: "Easter display", activeFrom: "2026-03-30" });
  await organisation.createSurvey({
    title: "Winter promotion",
    activeFrom: "2026-01-05",
    activeTo: "2026-01-31",
  });
  const phone = await openPhone(organisation.admin);
  await openCatalogue(phone, t, "surveys");
  await expect(phone.page.getByText("Manager survey")).toBeVisible();
  await capture("surveys");

  await phone.page.getByText("Manager survey").click();
  await phone.page.getByText(store.name).hover();
  await capture("survey-builder");
});
