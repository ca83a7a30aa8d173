import type { Locator, Page } from "@playwright/test";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { parseISO } from "date-fns/parseISO";

import type { CalendarDate, ClockTime } from "@/lib/dates";

/** The phone's open confirmation, permission prompt, date picker or time picker. */
export class SystemDialog {
  readonly locator: Locator;

  constructor(page: Page) {
    this.locator = page.getByRole("alertdialog");
  }

  /** A permission prompt offers "Allow" and "Deny" in every language. */
  pressButton(name: string) {
    return this.locator.getByRole("button", { name, exact: true }).click();
  }

  async pickDate(date: CalendarDate) {
    const shownMonth = await this.locator.getByRole("time").getAttribute("datetime");
    const monthOffset = differenceInCalendarMonths(parseISO(date), parseISO(String(shownMonth)));
    for (let pressCount = 0; pressCount < Math.abs(monthOffset); pressCount += 1) {
      await this.pressButton(monthOffset > 0 ? "Next month" : "Previous month");
    }
    await this.pressButton(date);
    await this.pressConfirmButton();
  }

  async pickTime(time: ClockTime) {
    const [hour, minute] = time.split(":");
    await this.locator.getByLabel("Hour").getByRole("option", { name: hour }).click();
    await this.locator.getByLabel("Minute").getByRole("option", { name: minute }).click();
    await this.pressConfirmButton();
  }

  pressConfirmButton() {
    return this.locator.getByRole("button").last().click();
  }
}
