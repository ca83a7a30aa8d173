import { expect, PASSWORD, test } from "./support";
import { submitSignInForm } from "./support/signInForm";

const TABS_BY_ROLE = [
  { role: "worker", tabs: ["Home", "Route", "Stores", "Settings"] },
  { role: "supervisor", tabs: ["Team", "Alerts", "Reports", "Settings"] },
  { role: "admin", tabs: ["Team", "Alerts", "Reports", "Manage", "Settings"] },
] as const;

for (const { role, tabs } of TABS_BY_ROLE) {
  test(`signing in as ${role} shows the tabs of that role`, async ({
    organisation,
    openPhone,
    t,
  }) => {
    const { email } = await organisation.createUser({ name: "Diego Mora", role });
    const { page } = await openPhone();

    await submitSignInForm(page, t, { email, password: PASSWORD });

    await expect(page.getByRole("tablist").last().getByRole("tab")).toHaveText(tabs);
  });
}

test('a wrong password shows "Wrong credentials"', async ({ organisation, openPhone, t }) => {
  const { page } = await openPhone();

  await submitSignInForm(page, t, { email: organisation.admin.email, password: "wrong-password" });

  await expect(page.getByRole("alert")).toContainText("Wrong credentials");
});

test('signing in without a network shows "No connection"', async ({
  organisation,
  openPhone,
  t,
}) => {
  const phone = await openPhone();
  await phone.setAirplaneMode(true);

  await submitSignInForm(phone.page, t, { email: organisation.admin.email, password: PASSWORD });

  await expect(phone.page.getByRole("alert")).toContainText("No connection");
});

test("the admin of an empty organisation starts on Manage", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);

  await expect(page.getByRole("tab", { name: "Manage", selected: true })).toBeVisible();
});

test("a worker stays signed in after a restart in airplane mode", async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(await organisation.createWorker());
  await phone.setAirplaneMode(true);

  await phone.restartApp();

  await expect(phone.page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});
