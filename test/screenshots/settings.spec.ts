import { expect, test } from "./support";
import { createVisitSteps } from "../e2e/support/visitSteps";

test("a worker's settings", async ({ organisation, openPhone, capture, t }) => {
  const { worker } = await organisation.createTeam();
  const phone = await openPhone(worker, { backgroundLocationPermission: "denied" });
  const { getButton, openRow, pressButton } = createVisitSteps(phone, t);
  await phone.openTab(t("tabs.settings"));
  await expect(phone.page.getByText(t("format.justNow"))).toBeVisible();
  await capture("settings");

  await openRow(worker.name);
  await capture("settings-profile");
  await pressButton(t("common.close"));

  await openRow(t("settings.preferences.language"));
  await capture("settings-language");
  await pressButton(t("common.close"));

  await getButton(t("settings.signOut.action")).scrollIntoViewIfNeeded();
  await capture("settings-account");

  await pressButton(t("privacy.title"));
  await capture("privacy");
  await phone.page.getByText(t("privacy.sections.retention")).scrollIntoViewIfNeeded();
  await capture("privacy-retention");
});

test("an admin's and a supervisor's settings", async ({ organisation, openPhone, capture, t }) => {
  const adminPhone = await openPhone(organisation.admin, {
    notificationsPermission: "denied",
    locationPermission: "undetermined",
  });
  await adminPhone.openTab(t("tabs.settings"));
  await capture("settings-admin");

  const name = "Guadalupe del Carmen Hernández de la Fuente";
  const supervisorPhone = await openPhone(await organisation.createSupervisor({ name }));
  await supervisorPhone.openTab(t("tabs.settings"));
  await capture("settings-supervisor");
});

test("unsent records", async ({ organisation, openPhone, capture, t }) => {
  const { worker } = await organisation.createTeam();
  const store = await organisation.createStore();
  await organisation.createSchedule(worker, [store]);
  const phone = await openPhone(worker);
  const steps = createVisitSteps(phone, t);
  await steps.pressButton(t("sync.synced"));
  await expect(phone.page.getByText(t("format.justNow"))).toBeVisible();
  await capture("unsent-records-empty");
  await steps.pressButton(t("common.back"));

  await phone.setAirplaneMode(true);
  await steps.openStop(store.name);
  await steps.checkIn();
  await steps.checkOut();
  await phone.openTab(t("tabs.settings"));
  await expect(phone.page.getByText(t("visit.checkOut.saved"))).toBeHidden();
  await capture("settings-pending");
  await steps.pressButton(t("settings.signOut.action"));
  await capture("settings-sign-out");
  await phone.dialog.pressButton(t("common.cancel"));
  await steps.openRow(t("sync.unsentRecords"));
  await capture("unsent-records-pending");

  await phone.network.failRequests("POST /visits", 409, "id_conflict");
  await phone.setAirplaneMode(false);
  await expect(steps.getButton(t("sync.dismiss.action"))).toBeVisible();
  await capture("unsent-records-failed");
  await steps.pressButton(t("common.back"));
  await phone.page.getByText(worker.name).scrollIntoViewIfNeeded();
  await capture("settings-failed");
});
