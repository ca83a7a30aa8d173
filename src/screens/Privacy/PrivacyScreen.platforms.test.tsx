import { screen } from "@testing-library/react-native";

import { ORGANISATION, WORKER } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

test.each([
  ["/sign-in", undefined],
  ["/settings", WORKER],
  ["/location-disclosure", WORKER],
])("opens from %s", async (path, user) => {
  await renderApp({ user, path });

  await pressButton("Privacy notice");

  expect(screen).toHavePathname("/privacy");
});

test("states the retention period of the user's organisation", async () => {
  const server = createTestServer({ organisation: { ...ORGANISATION, pingRetentionDays: 90 } });

  await renderApp({ user: WORKER, path: "/privacy", server });

  expect(screen.getByText("They are kept for 90 days, then deleted automatically.")).toBeVisible();
});

test("states the default retention period to a signed-out user", async () => {
  await renderApp({ path: "/privacy" });

  expect(screen.getByText(/365 days unless it chooses another/)).toBeVisible();
});
