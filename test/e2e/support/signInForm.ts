import type { Page } from "@playwright/test";

import type { Credentials } from "@/api/generated";
import type { Translate } from "@/locales/translator";

export async function submitSignInForm(page: Page, t: Translate, { email, password }: Credentials) {
  await page.getByRole("textbox", { name: t("signIn.email") }).fill(email);
  await page.getByRole("textbox", { name: t("signIn.password") }).fill(password);
  await page.getByRole("button", { name: t("signIn.submit") }).click();
}
