import { expect, PASSWORD, test } from "./support";
import { submitSignInForm } from "../e2e/support/signInForm";

const CREDENTIALS = { email: "lucia@example.com", password: PASSWORD };

test("sign-in, empty and invalid", async ({ openPhone, capture, t }) => {
  const { page } = await openPhone();
  await expect(page.getByText(t("signIn.title"))).toBeVisible();
  await capture("sign-in");

  await page.getByRole("button", { name: t("signIn.submit") }).click();
  await expect(page.getByText(t("signIn.emailRequired"))).toBeVisible();
  await capture("sign-in-invalid");
});

test("sign-in, busy and refused", async ({ openPhone, capture, t }) => {
  const { page, network } = await openPhone();
  await network.stallRequests("POST /auth/login");
  await submitSignInForm(page, t, CREDENTIALS);
  await expect(page.getByRole("button", { name: t("signIn.submit") })).toBeDisabled();
  await capture("sign-in-busy");

  await network.restoreRequests();
  await expect(page.getByText(t("signIn.wrongCredentials"))).toBeVisible();
  await capture("sign-in-wrong-credentials");
});

test("sign-in, server error and offline", async ({ openPhone, capture, t }) => {
  const phone = await openPhone();
  await phone.network.failRequests("POST /auth/login");
  await submitSignInForm(phone.page, t, CREDENTIALS);
  await expect(phone.page.getByText(t("signIn.failed"))).toBeVisible();
  await capture("sign-in-server-error");

  await phone.setAirplaneMode(true);
  await submitSignInForm(phone.page, t, CREDENTIALS);
  await expect(phone.page.getByText(t("errors.noConnection"))).toBeVisible();
  await capture("sign-in-offline");
});
