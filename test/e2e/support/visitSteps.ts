import { expect } from "@playwright/test";

import type { Translate } from "@/locales/translator";

import type { Phone } from "./Phone";

/** The steps of a store visit on `phone`, whose language is that of `t`. */
export function createVisitSteps(phone: Phone, t: Translate) {
  const { page, dialog } = phone;

  function getButton(name: string) {
    return page.getByRole("button", { name, exact: true });
  }

  function pressButton(name: string) {
    return getButton(name).click();
  }

  /** Opens the stop, form or survey whose row contains `title`. */
  function openRow(title: string) {
    return page.getByRole("button", { name: title }).click();
  }

  function waitForVisitScreen() {
    return expect(getButton(t("visit.checkOut.action"))).toBeVisible();
  }

  return {
    getButton,
    pressButton,
    openRow,

    async openStop(storeName: string) {
      await phone.openTab(t("tabs.route"));
      await openRow(storeName);
    },

    async checkIn() {
      await pressButton(t("visit.checkIn.action"));
      await waitForVisitScreen();
    },

    enterText(label: string, text: string) {
      return page.getByRole("textbox", { name: label, exact: true }).fill(text);
    },

    async addPhoto() {
      await pressButton(t("answers.addPhoto"));
      await pressButton(t("camera.shutter"));
      await pressButton(t("camera.usePhoto"));
      await expect(getButton(t("camera.usePhoto"))).toBeHidden();
    },

    async saveAnswers() {
      await pressButton(t("common.save"));
      await waitForVisitScreen();
    },

    async checkOut() {
      await pressButton(t("visit.checkOut.action"));
      await dialog.pressConfirmButton();
      await page.waitForURL(({ pathname }) => !pathname.endsWith("/visit"));
    },
  };
}
