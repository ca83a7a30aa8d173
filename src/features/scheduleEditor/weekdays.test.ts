import { createFormatter } from "@/locales/formatter";
import { createTranslator } from "@/locales/translator";

import { describeWeekdays } from "./weekdays";

const translator = createTranslator("en", []);
const formatter = createFormatter(translator, "UTC");

test.each([
  [[3], "Wed"],
  [[6, 7], "Sat, Sun"],
  [[1, 3, 5], "Mon, Wed, Fri"],
  [[1, 2, 3, 4, 5], "Mon–Fri"],
  [[1, 2, 3, 4, 5, 6, 7], "Every day"],
])('describes %j as "%s"', (weekdays, expectedText) => {
  expect(describeWeekdays(weekdays, translator.t, formatter)).toBe(expectedText);
});
