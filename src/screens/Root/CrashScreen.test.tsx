import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { flushPendingWork } from "@test/advanceTime";
import { buildCheckInRecord, WORKER } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { takeConsoleMessages } from "@test/setup/consoleMessages";

jest.mock("@/screens/Privacy/PrivacyScreen", () => ({
  PrivacyScreen() {
    throw new Error("Injected render failure");
  },
}));

async function crashWithPendingRecord() {
  const context = await renderApp({ user: WORKER });
  context.device.setAirplaneMode(true);
  await act(() => context.session.sync.saveRecord(buildCheckInRecord()));
  await flushPendingWork();
  act(() => router.navigate("/privacy"));
  await flushPendingWork();
  expect(takeConsoleMessages()).toContainEqual(expect.stringContaining("Injected render failure"));
  return context;
}

test("says that saved work is kept", async () => {
  await crashWithPendingRecord();

  expect(
    screen.getByText("Everything you saved is still on this phone and will be sent."),
  ).toBeVisible();
});

test('"Try again" returns to Home with the record still pending', async () => {
  await crashWithPendingRecord();

  await pressButton("Try again");

  expect(screen).toHavePathname("/home");
  expect(screen.getByRole("button", { name: "1 pending" })).toBeVisible();
});

test("the queue is uploaded while the error is still shown", async () => {
  const { device, server } = await crashWithPendingRecord();

  device.setAirplaneMode(false);
  await flushPendingWork();

  expect(server.state.visits).toHaveLength(1);
});
