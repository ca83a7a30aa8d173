import type { Page } from "@playwright/test";

import { expect, PASSWORD, test } from "./support";
import { submitSignInForm } from "./support/signInForm";
import type { TestServer } from "./support/TestServer";

const NEW_PASSWORD = "a-new-password";

function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

function enterText(page: Page, name: string, text: string) {
  return page.getByRole("textbox", { name }).fill(text);
}

async function submitMailedCode(page: Page, server: TestServer) {
  await expect.poll(() => server.listMails()).toHaveLength(1);
  const [{ body }] = await server.listMails();
  await enterText(page, "8-digit code", body.match(/\d{8}/)[0]);
  await enterText(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save and sign in");
}

test("an invited worker chooses a password with the mailed code", async ({
  organisation,
  openPhone,
  server,
}) => {
  const { email } = await organisation.createWorker({ password: undefined });
  const { page } = await openPhone();

  await pressButton(page, "I have a code");
  await enterText(page, "E-mail", email);
  await submitMailedCode(page, server);

  await expect(page.getByText("Hello, Lucía")).toBeVisible();
});

test("a worker resets a forgotten password with the mailed code", async ({
  organisation,
  openPhone,
  server,
}) => {
  const { email } = await organisation.createWorker({ email: "lucia+field@example.com" });
  const { page } = await openPhone();

  await enterText(page, "E-mail", email);
  await pressButton(page, "Forgot your password?");
  await pressButton(page, "Send code");
  await submitMailedCode(page, server);

  await expect(page.getByText("Hello, Lucía")).toBeVisible();
});

test("a changed password works at the next sign-in", async ({ organisation, openPhone, t }) => {
  const worker = await organisation.createWorker();
  const phone = await openPhone(worker);
  const { page } = phone;
  await phone.openTab("Settings");

  await pressButton(page, "Change password");
  await enterText(page, "Current password", PASSWORD);
  await enterText(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save password");
  await pressButton(page, "Sign out");
  await phone.dialog.pressConfirmButton();
  await submitSignInForm(page, t, { email: worker.email, password: NEW_PASSWORD });

  await expect(page.getByText("Hello, Lucía")).toBeVisible();
});
