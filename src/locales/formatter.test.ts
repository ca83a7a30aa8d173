import { HOUR_MS, MINUTE_MS } from "@/lib/dates";

import { createFormatter } from "./formatter";
import { createTranslator } from "./translator";

const english = createFormatter(createTranslator("system", ["en-US"]), "America/Mexico_City");
const spanish = createFormatter(createTranslator("system", ["es-AR"]), "America/Mexico_City");

test("dates follow the language", () => {
  expect(english.formatDate("2027-01-11", "longDate")).toBe("Monday, 11 January");
  expect(spanish.formatDate("2027-01-11", "longDate")).toBe("Lunes, 11 de enero");
});

test("the decimal separator follows the phone's region", () => {
  expect(spanish.formatDistance(5240)).toBe("5,2 km");
});

test("times are in the organisation's time zone", () => {
  expect(english.formatTime("2027-01-11T14:56:00Z")).toBe("08:56");
});

test("weekday 1 is Monday", () => {
  expect(english.formatWeekday(1, "long")).toBe("Monday");
});

test.each([
  ["2027-01-04", "2027-01-04", "Mon 4 Jan"],
  ["2027-01-04", "2027-01-10", "4–10 Jan"],
  ["2027-01-25", "2027-02-07", "25 Jan – 7 Feb"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan 2027"],
])("the range from %s to %s reads %p", (startDate, endDate, expected) => {
  expect(english.formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  [-MINUTE_MS, "0 min"],
  [89_999, "1 min"],
  [90_000, "2 min"],
  [8 * HOUR_MS - 1, "8 h"],
  [899 * MINUTE_MS, "14 h 59 min"],
])("a duration of %d ms reads %p", (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected);
});

test.each([
  [30_000, "just now"],
  [27 * MINUTE_MS - 1, "26 min ago"],
  [50 * HOUR_MS, "2 days ago"],
])("an age of %d ms reads %p", (ageMs, expected) => {
  expect(english.formatAge(ageMs)).toBe(expected);
});

test("a distance that rounds to 1,000 m is shown in kilometres", () => {
  expect(english.formatDistance(999.6)).toBe("1 km");
});
