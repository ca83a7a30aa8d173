import { createFieldDraft } from "./fieldDrafts";
import { findFieldProblems } from "./fieldProblems";

function findProblems(type, overrides = {}) {
  return findFieldProblems({ ...createFieldDraft("key", type), label: "Price", ...overrides });
}

test("a label of whitespace is missing", () => {
  expect(findProblems("text", { label: "  " })).toEqual([{ path: "label", code: "missingLabel" }]);
});

test.each(["single_choice", "multiple_choice"])("a %s field needs an option", (type) => {
  expect(findProblems(type)).toEqual([{ path: "options.0.text", code: "missingOptions" }]);
});

test("a repeated option is reported at its second occurrence", () => {
  const options = [{ text: "Top" }, { text: "" }, { text: "" }, { text: "Top " }];

  expect(findProblems("single_choice", { options })).toEqual([
    { path: "options.3.text", code: "duplicateOption" },
  ]);
});

test.each(["ten", "1,125", "2.500", "1 000"])('the limit "%s" is invalid', (max) => {
  expect(findProblems("number", { max })).toEqual([{ path: "max", code: "invalidLimit" }]);
});

test.each(["0", "1000", "0.250", "1,1250", "-18"])('the limit "%s" is valid', (max) => {
  expect(findProblems("number", { max })).toEqual([]);
});

test("the maximum may equal the minimum", () => {
  expect(findProblems("number", { min: "5", max: "5" })).toEqual([]);
});

test("the maximum may not be below the minimum", () => {
  expect(findProblems("number", { min: "10", max: "9" })).toEqual([
    { path: "max", code: "invertedLimits" },
  ]);
});

test("a product list of yes/no values ignores its limits", () => {
  const overrides = { productIds: ["cola"], productValueType: "yes_no", max: "ten" };

  expect(findProblems("product_list", overrides)).toEqual([]);
});

test.each([
  [0, ["missingProducts"]],
  [500, []],
  [501, ["tooManyProducts"]],
])("a list of %i products has the problems %j", (length, expectedCodes) => {
  const productIds = Array.from({ length }, (_, index) => String(index));

  expect(findProblems("product_list", { productIds }).map(({ code }) => code)).toEqual(
    expectedCodes,
  );
});
