import { findThousandsSeparator, foldText, formatDecimal, getInitials, parseDecimal } from "./text";

test("folding removes case and accents", () => {
  expect(foldText("Álvaro OBREGÓN São")).toBe("alvaro obregon sao");
});

test("initials come from the first two words", () => {
  expect(getInitials(" ángel  Ríos Mora")).toBe("ÁR");
});

test.each([
  ["12,50", 12.5],
  ["12.5", 12.5],
  [" 0 ", 0],
  ["-,5", -0.5],
])("%p parses as %p", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(["", " ", "1,234.5", "12abc", "1e3", "-"])("%p is not a number", (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  ["1,250", ","],
  ["-999.000", "."],
  ["12,50", null],
  ["0,250", null],
  ["1250,000", null],
])("the thousands separator of %p is %p", (text, expected) => {
  expect(findThousandsSeparator(text)).toBe(expected);
});

test.each([
  [12.5, "12.5"],
  [1.125, "1.1250"],
  [0.0000001, "0.0000001"],
])("%p is formatted as %p", (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});
