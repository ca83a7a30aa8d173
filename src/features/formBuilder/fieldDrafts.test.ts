import { buildField } from "@test/factories";

import { createFieldDraft, toFieldDraft, toFormField } from "./fieldDrafts";

test.each([
  buildField({ type: "number", min: 0, max: 12.5 }),
  buildField({ type: "multiple_choice", options: ["Poster", "Fridge"], requiredField: true }),
  buildField({ type: "product_list", productIds: ["cola"], productValueType: "yes_no" }),
])("an unedited $type field is saved unchanged", (field) => {
  expect(toFormField(toFieldDraft(field))).toEqual(field);
});

test("a limit accepts a decimal comma", () => {
  expect(toFormField({ ...createFieldDraft("key", "number"), min: "-2,5" }).min).toBe(-2.5);
});

test("options are trimmed, and blank ones are dropped", () => {
  const options = [{ text: " Top " }, { text: " " }, { text: "Bottom" }];

  expect(toFormField({ ...createFieldDraft("key", "single_choice"), options }).options).toEqual([
    "Top",
    "Bottom",
  ]);
});

test("the settings of an earlier type are dropped", () => {
  const draft = {
    ...createFieldDraft("key", "text"),
    options: [{ text: "Top" }],
    min: "1",
    productIds: ["cola"],
  };

  expect(toFormField(draft)).toMatchObject({ options: [], min: null, productIds: [] });
});
