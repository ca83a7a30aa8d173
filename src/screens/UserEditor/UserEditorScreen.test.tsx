import { screen } from "@testing-library/react-native";

import { ADMIN, buildAttendanceEvent, buildUser, SUPERVISOR, WORKER, ZONE } from "@test/factories";
import { fillFields, pressRadio, selectOption } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderAdminScreen } from "@test/renderAdminScreen";
import { createTestServer } from "@test/testServer";

async function renderNewUser(server = createTestServer()) {
  await renderAdminScreen("users/new", { server });
  await fillFields({ "Full name": "Luis Ortega", "E-mail": "luis@example.com" });
  return server;
}

test("a new worker is invited, with a zone, a supervisor and a code", async () => {
  const server = await renderNewUser();
  await fillFields({ "Employee code": "007" });
  await selectOption("Zone", "Centro");
  await selectOption("Reports to", /Sofía Ramos/);

  await pressButton("Save user");

  expect(server.state.users.at(-1)).toMatchObject({
    name: "Luis Ortega",
    email: "luis@example.com",
    role: "worker",
    code: "007",
    zoneId: ZONE.id,
    supervisorId: SUPERVISOR.id,
    invitationPending: true,
  });
  expect(screen.getByText("Invitation sent")).toBeOnTheScreen();
});

test("workers are not offered as supervisors", async () => {
  await renderNewUser();

  await pressButton("Reports to: No supervisor");

  expect(screen.getByRole("radio", { name: /Marta Díaz/ })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: /Ana Torres/ })).toBeNull();
});

test("an initial password replaces the invitation", async () => {
  const server = await renderNewUser();
  await pressRadio(/Set a password now/);
  await fillFields({ "Initial password": "first-day-2026" });

  await pressButton("Save user");

  expect(server.getRequests("POST /users")).toMatchObject([
    { body: { password: "first-day-2026" } },
  ]);
});

test("a short initial password is refused", async () => {
  await renderNewUser();
  await pressRadio(/Set a password now/);
  await fillFields({ "Initial password": "1234567" });

  await pressButton("Save user");

  expect(screen.getByRole("alert")).toHaveTextContent(/at least 8 characters/);
});

test("a password typed before choosing the invitation is not sent", async () => {
  const server = await renderNewUser();
  await pressRadio(/Set a password now/);
  await fillFields({ "Initial password": "123" });
  await pressRadio(/Send an invitation/);

  await pressButton("Save user");

  expect(server.getRequests("POST /users")).toMatchObject([{ body: { password: null } }]);
});

test.each([
  ["E-mail", "luis@example", /^Enter .*e-mail/],
  ["E-mail", "ANA@example.com", "Someone already uses this e-mail."],
  ["Employee code", "007", "This code is already in use."],
])("%s %s is refused under its field", async (label, text, message) => {
  await renderNewUser(createTestServer({ users: [ADMIN, { ...WORKER, code: "007" }] }));
  await fillFields({ [label]: text });

  await pressButton("Save user");

  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

test("the last admin cannot be demoted", async () => {
  await renderAdminScreen(`users/${ADMIN.id}`);
  await pressRadio(/^Supervisor/);

  await pressButton("Save user");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Your organisation needs at least one active administrator.",
  );
});

test("an admin who demotes themselves leaves the admin screens", async () => {
  const server = createTestServer({ users: [ADMIN, buildUser({ role: "admin" })] });
  await renderAdminScreen(`users/${ADMIN.id}`, { server });
  await pressRadio(/^Supervisor/);

  await pressButton("Save user");

  expect(screen).toHavePathname("/team");
});

test.each([
  ["", null],
  ["second-try-2026", "second-try-2026"],
])("the new password %j is sent as %j", async (text, password) => {
  const { server } = await renderAdminScreen(`users/${WORKER.id}`);
  await fillFields({ "New password": text });

  await pressButton("Save user");

  expect(server.getRequests("PATCH /users/*")).toMatchObject([{ body: { password } }]);
});

test("a pending invitation is resent in the admin's language", async () => {
  const server = createTestServer({
    users: [ADMIN, SUPERVISOR, { ...WORKER, invitationPending: true }],
  });
  await renderAdminScreen("users", { server });
  await pressButton(/Invitation pending/);

  await pressButton("Resend invitation");

  expect(server.getRequests(`POST /users/${WORKER.id}/invitation`)).toMatchObject([
    { status: 204, query: { language: "en" } },
  ]);
});

test.each([
  ["an open day", WORKER, "Their day of 16 Mar has no clock-out"],
  ["direct reports", SUPERVISOR, "1 person reports to them"],
  ["the admin's own account", ADMIN, "This is your own account."],
])("deactivating warns about %s", async (_reason, user, warning) => {
  const server = createTestServer({ attendanceEvents: [buildAttendanceEvent()] });
  const { device } = await renderAdminScreen(`users/${user.id}`, { server });
  device.phone.confirmationAnswer = false;

  await pressButton("Deactivate");

  expect(device.system.showConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining(warning) }),
  );
});

test("nobody is deactivated when the check for an open day fails", async () => {
  const { server } = await renderAdminScreen(`users/${WORKER.id}`);
  server.failRequests(`GET /users/${WORKER.id}/deactivation-check`, 503);

  await pressButton("Deactivate");

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(server.getRequests("DELETE /users/*")).toEqual([]);
});
