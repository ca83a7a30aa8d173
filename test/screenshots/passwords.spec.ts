import { expect, test } from "./support";
import { createVisitSteps } from "../e2e/support/visitSteps";

test("invitation and reset codes", async ({ openPhone, capture, t }) => {
  const phone = await openPhone();
  const { enterText, pressButton } = createVisitSteps(phone, t);
  await pressButton(t("signIn.enterCode"));
  await capture("set-password");
  await pressButton(t("password.set.submit"));
  await capture("set-password-invalid");
  await pressButton(t("common.back"));

  await pressButton(t("signIn.forgotPassword"));
  await enterText(t("signIn.email"), "lucia@example.com");
  await capture("forgot-password");
  await phone.setAirplaneMode(true);
  await pressButton(t("password.forgot.submit"));
  await expect(phone.page.getByText(t("errors.noConnection"))).toBeVisible();
  await capture("forgot-password-offline");

  await phone.setAirplaneMode(false);
  await pressButton(t("password.forgot.submit"));
  await enterText(t("password.set.code", { length: 8 }), "00000000");
  await enterText(t("password.newPassword"), "a-new-password");
  await pressButton(t("password.set.submit"));
  await expect(phone.page.getByText(t("errors.codes.invalid_code"))).toBeVisible();
  await capture("set-password-wrong-code");
});

test("changing the password", async ({ organisation, openPhone, capture, t }) => {
  const phone = await openPhone(await organisation.createWorker());
  const { enterText, pressButton } = createVisitSteps(phone, t);
  await phone.openTab(t("tabs.settings"));
  await pressButton(t("password.change.title"));
  await capture("change-password");

  await enterText(t("password.change.currentPassword"), "not-my-password");
  await enterText(t("password.newPassword"), "a-new-password");
  await pressButton(t("password.change.submit"));
  await expect(phone.page.getByText(t("errors.codes.wrong_password"))).toBeVisible();
  await capture("change-password-wrong");
});
