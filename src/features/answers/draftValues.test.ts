import contract from "@contracts/field-validation.json";
import { buildField } from "@test/factories";

import { removeBlankAnswers } from "./answerRules";
import { computeProgress, findInputProblems, toAnswers, toDraftValues } from "./draftValues";

const PRICE = buildField({ key: "price", requiredField: true });
const STOCK = buildField({ key: "stock", type: "product_list", productIds: ["cola", "lime"] });
const VALID_VECTORS = contract.validation.filter(
  (vector) => Object.keys(vector.expected).length === 0,
);

test.each([
  ["12,50", { price: 12.5 }],
  ["12.50", { price: 12.5 }],
  [" 7 ", { price: 7 }],
  ["-3", { price: -3 }],
  ["0", { price: 0 }],
  ["", {}],
  ["  ", {}],
])("the typed text %j gives the answers %j", (text, expected) => {
  expect(toAnswers([PRICE], { "field/price": text })).toEqual(expected);
});

test.each(["abc", "1,250.50", "-", "1e3"])("the typed text %j is not a number", (text) => {
  expect(findInputProblems([PRICE], { "field/price": text }, ",")).toEqual({
    "field/price": "invalid_type",
  });
});

test("a product's value with a thousands separator is refused", () => {
  expect(findInputProblems([STOCK], { "product/stock/cola": "1,250" }, ",")).toEqual({
    "product/stock/cola": "thousands_separator",
  });
});

test("a text answer may have a thousands separator", () => {
  const field = buildField({ key: "notes", type: "text" });

  expect(findInputProblems([field], { "field/notes": "1,250" }, ",")).toEqual({});
});

test.each([1.125, 0.0000001])("the saved number %p reopens as valid text", (price) => {
  expect(findInputProblems([PRICE], toDraftValues([PRICE], { price }), ".")).toEqual({});
});

test("a blank product is omitted instead of stored as zero", () => {
  const values = { "product/stock/cola": "0", "product/stock/lime": "" };

  expect(toAnswers([STOCK], values)).toEqual({ stock: { cola: 0 } });
});

test("each product of a required list reports its own problem", () => {
  const field = { ...STOCK, requiredField: true, max: 10 };

  expect(findInputProblems([field], { "product/stock/cola": "11" }, ",")).toEqual({
    "product/stock/cola": "above_max",
    "product/stock/lime": "required",
  });
});

test.each(VALID_VECTORS)("reopening saved answers changes none: $name", (vector) => {
  const fields = [contract.fields[vector.field]];

  const values = toDraftValues(fields, vector.answers);

  expect(toAnswers(fields, values)).toEqual(removeBlankAnswers(vector.answers));
});

test("answers of another version keep only what the fields can show", () => {
  const fields = [
    buildField({ key: "displays", type: "multiple_choice", options: ["A", "C"] }),
    buildField({ key: "rival", type: "single_choice", options: ["A", "C"] }),
    buildField({ key: "notes", type: "yes_no" }),
    STOCK,
  ];
  const answers = { displays: ["A", "B"], rival: "B", notes: "Full", stock: { cola: 2, tea: 1 } };

  const values = toDraftValues(fields, { ...answers, removed: 5 });

  expect(toAnswers(fields, values)).toEqual({ displays: ["A"], stock: { cola: 2 } });
});

test("a field whose key is an object property starts blank", () => {
  const fields = [buildField({ key: "constructor", type: "text" })];

  expect(toDraftValues(fields, {})).toEqual({ "field/constructor": null });
});

test("progress counts each product, zero and No", () => {
  const fields = [PRICE, STOCK, buildField({ key: "tagged", type: "yes_no" })];
  const values = { "product/stock/cola": "0", "field/tagged": false, "field/price": " " };

  expect(computeProgress(fields, values)).toEqual({ answeredCount: 2, totalCount: 4 });
});
