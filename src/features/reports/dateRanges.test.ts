import { getAdjacentRange, getPeriodRange, setRangeBound } from "./dateRanges";

function parseRange(text: string) {
  return { startDate: text.slice(0, 10), endDate: text.slice(11) };
}

test.each([
  ["daily", "2026-03-16", "2026-03-16/2026-03-16"],
  ["weekly", "2026-03-22", "2026-03-16/2026-03-22"],
  ["weekly", "2027-01-01", "2026-12-28/2027-01-03"],
  ["halfMonthly", "2026-03-15", "2026-03-01/2026-03-15"],
  ["halfMonthly", "2028-02-16", "2028-02-16/2028-02-29"],
  ["monthly", "2026-02-28", "2026-02-01/2026-02-28"],
] as const)("the %s period around %s is %s", (period, date, expectedRange) => {
  expect(getPeriodRange(period, date)).toEqual(parseRange(expectedRange));
});

describe.each([
  ["days", "2026-12-31/2026-12-31", "2027-01-01/2027-01-01"],
  ["weeks around a daylight-saving change", "2026-03-02/2026-03-08", "2026-03-09/2026-03-15"],
  ["halves of one month", "2026-02-01/2026-02-15", "2026-02-16/2026-02-28"],
  ["halves of two months", "2026-12-16/2026-12-31", "2027-01-01/2027-01-15"],
  ["months of different lengths", "2026-01-01/2026-01-31", "2026-02-01/2026-02-28"],
  ["custom ranges", "2026-02-20/2026-03-01", "2026-03-02/2026-03-11"],
])("consecutive %s", (_name, earlierRange, laterRange) => {
  test("step forward", () => {
    expect(getAdjacentRange(parseRange(earlierRange), 1)).toEqual(parseRange(laterRange));
  });

  test("step back", () => {
    expect(getAdjacentRange(parseRange(laterRange), -1)).toEqual(parseRange(earlierRange));
  });
});

test.each([
  ["startDate", "2026-03-02", "2026-03-02/2026-03-20"],
  ["startDate", "2026-03-25", "2026-03-25/2026-03-25"],
  ["endDate", "2026-03-02", "2026-03-02/2026-03-02"],
] as const)("setting %s of 10 to 20 March to %s gives %s", (bound, date, expectedRange) => {
  const range = parseRange("2026-03-10/2026-03-20");

  expect(setRangeBound(range, bound, date)).toEqual(parseRange(expectedRange));
});

test.each([
  ["startDate", "2024-03-20", "2024-03-20/2026-03-20"],
  ["startDate", "2024-03-19", "2024-03-19/2026-03-19"],
  ["endDate", "2028-03-10", "2026-03-11/2028-03-10"],
] as const)("setting %s to %s keeps the range within 731 days", (bound, date, expectedRange) => {
  const range = parseRange("2026-03-10/2026-03-20");

  expect(setRangeBound(range, bound, date)).toEqual(parseRange(expectedRange));
});
