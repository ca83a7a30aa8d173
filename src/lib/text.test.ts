import { foldText, getInitials, parseDecimal } from "./text";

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
