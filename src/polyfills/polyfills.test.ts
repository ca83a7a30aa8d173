import { tzOffset } from "@date-fns/tz";

import { getEpochMsAt, getLocalDate, getLocalTime } from "@/lib/dates";
import { createFormatter } from "@/locales/formatter";
import { createTranslator } from "@/locales/translator";

const IANA_TIME_ZONES = Intl.supportedValuesOf("timeZone");

beforeAll(() => {
  // Hermes has only these members, and a `DateTimeFormat` that must not be relied on.
  const hermesMembers = ["Collator", "NumberFormat", "getCanonicalLocales"];
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!hermesMembers.includes(name)) Reflect.deleteProperty(Intl, name);
  }
  Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
  jest.requireActual(".");
});

test.each([
  ["America/Mexico_City", "2026-07-06T15:05Z", "09:05"],
  ["America/Ciudad_Juarez", "2026-01-06T15:05Z", "08:05"],
  ["America/St_Johns", "2026-01-06T15:05Z", "11:35"],
  ["Asia/Kolkata", "2026-07-06T15:05Z", "20:35"],
  ["Europe/Madrid", "2026-03-29T00:59Z", "01:59"],
  ["Europe/Madrid", "2026-03-29T01:00Z", "03:00"],
  ["UTC", "2026-07-06T15:05Z", "15:05"],
])("in %s, %s is %s", (timeZone, instant, expectedTime) => {
  expect(getLocalTime(instant, timeZone)).toBe(expectedTime);
});

test("an instant after UTC midnight keeps its local date", () => {
  expect(getLocalDate("2026-03-17T00:30Z", "America/Mexico_City")).toBe("2026-03-16");
});

test("a local date and time convert to an instant", () => {
  expect(getEpochMsAt("2026-03-16", "23:59", "America/Mexico_City")).toBe(
    Date.parse("2026-03-17T05:59Z"),
  );
});

test("every IANA time zone is supported", () => {
  const unsupportedZones = IANA_TIME_ZONES.filter((zone) =>
    Number.isNaN(tzOffset(zone, new Date())),
  );

  expect(IANA_TIME_ZONES.length).toBeGreaterThan(400);
  expect(unsupportedZones).toEqual([]);
});

test.each([
  ["en-US", "12,345.5"],
  ["es-MX", "12,345.5"],
  ["es-CO", "12.345,5"],
  ["es-ES", "12.345,5"],
])("numbers in %s keep their region's separators: %s", (languageTag, expectedText) => {
  const formatter = createFormatter(createTranslator("system", [languageTag]), "UTC");

  expect(formatter.formatNumber(12345.5)).toBe(expectedText);
});
