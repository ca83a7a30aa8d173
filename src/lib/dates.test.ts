import { addCalendarDays, getEpochMsAt, getLocalDate, getLocalTime, toTimestamp } from "./dates";

test("an instant after UTC midnight belongs to the previous local date", () => {
  expect(getLocalDate("2026-03-17T00:30:00Z", "America/Mexico_City")).toBe("2026-03-16");
});

test("Mexico City has no daylight saving time", () => {
  expect(getLocalTime("2026-07-06T15:05:00Z", "America/Mexico_City")).toBe("09:05");
});

test.each([
  ["2026-03-07", "2026-03-07T15:00:00.000Z"],
  ["2026-03-08", "2026-03-08T14:00:00.000Z"],
])("09:00 on %s in Chicago uses that day's offset", (date, expected) => {
  expect(toTimestamp(getEpochMsAt(date, "09:00", "America/Chicago"))).toBe(expected);
});

test("adding days crosses a year boundary", () => {
  expect(addCalendarDays("2026-12-31", 1)).toBe("2027-01-01");
});
