import { screen } from "@testing-library/react-native";

import { ADMIN, buildSchedule } from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

function renderManage(server = createTestServer()) {
  return renderApp({ user: ADMIN, path: "/manage", server });
}

test.each([
  ["0 of 4", "Draw", "/admin/zones/new", { zones: [], stores: [], users: [ADMIN] }],
  ["1 of 4", "Add", "/admin/stores", { stores: [], users: [ADMIN] }],
  ["2 of 4", "Invite", "/admin/users/new", { users: [ADMIN] }],
])("at %s, the checklist offers %s and opens %s", async (progress, action, path, data) => {
  await renderManage(createTestServer(data));
  expect(screen.getByText(progress)).toBeOnTheScreen();

  await pressButton(action);

  expect(screen).toHavePathname(path);
});

test("completing a step advances the checklist", async () => {
  await renderManage(createTestServer({ users: [ADMIN] }));

  await pressButton("Invite");
  await fillFields({ "Full name": "Luis Ortega", "E-mail": "luis@example.com" });
  await pressButton("Save user");

  expect(screen.getByText("Next: schedule a route")).toBeOnTheScreen();
});

test("the checklist ends with the first schedule, even without a zone", async () => {
  await renderManage(createTestServer({ zones: [], schedules: [buildSchedule()] }));

  expect(screen.getByRole("button", { name: /Route schedules/ })).toHaveTextContent(/1$/);
  expect(screen.queryByText("Get your team on the road")).toBeNull();
});

test("each row shows its count, or None", async () => {
  await renderManage();

  expect(screen.getByRole("button", { name: /Users/ })).toHaveTextContent(/3$/);
  expect(screen.getByRole("button", { name: /Surveys/ })).toHaveTextContent(/None$/);
});

test("the lists still open when the counts fail to load", async () => {
  const server = createTestServer();
  server.failRequests("GET /organisation/summary", 503);
  await renderManage(server);
  expect(screen.getByText("The counts could not be loaded")).toBeOnTheScreen();

  await pressButton("Zones");

  expect(screen.getByText("Centro")).toBeOnTheScreen();
});
