import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { flushPendingWork } from "@test/advanceTime";
import { buildTimestamp, FORM, WORKER } from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import {
  failStorageWrites,
  openVisitScreen,
  renderVisitInProgress,
  syncSession,
} from "@test/renderVisit";
import { signInUser } from "@test/startSession";

async function renderFilledForm() {
  const app = await renderVisitInProgress({ forms: [{ ...FORM, required: true }] });
  await pressButton(/Shelf check/);
  await fillFields({ Price: "12" });
  return app;
}

async function passMidnight(device) {
  jest.setSystemTime(new Date(buildTimestamp("00:01", "2026-03-17")));
  act(() => device.setForeground(true));
  await flushPendingWork();
}

async function expireSession({ server, session }) {
  server.revokeSessions();
  await syncSession(session);
}

describe("at midnight", () => {
  test("an open visit says that it counts as not visited", async () => {
    const { device } = await renderVisitInProgress();

    await passMidnight(device);

    expect(screen.getByText("The day ended during this visit")).toBeOnTheScreen();
  });

  test("a new visit to the same store can be started", async () => {
    const { device, server } = await renderVisitInProgress();
    await passMidnight(device);

    await pressButton("Start a new visit");
    await pressButton("Check in");

    expect(server.state.visits).toMatchObject([{ date: "2026-03-16" }, { date: "2026-03-17" }]);
  });

  test("an open form can still be saved", async () => {
    const { device, server } = await renderFilledForm();
    await passMidnight(device);

    await pressButton("Save");

    expect(server.state.captures).toMatchObject([{ values: { price: 12 } }]);
  });
});

describe("when the session expires in a form", () => {
  test("the typed answers are there after signing in again", async () => {
    const app = await renderFilledForm();
    await expireSession(app);

    await act(() => signInUser(app.services, WORKER));
    await openVisitScreen();
    await pressButton(/Shelf check/);

    expect(screen.getByLabelText("Price")).toHaveDisplayValue("12");
  });

  test("the unsaved-changes guard does not keep the form open", async () => {
    const app = await renderFilledForm();
    failStorageWrites(app.device);
    await screen.findByText("Draft not saved");

    await expireSession(app);

    expect(screen).toHavePathname("/sign-in");
  });
});

test("dismissing a check-out whose form another phone deleted reopens the visit", async () => {
  const { server, session } = await renderFilledForm();
  await pressButton("Save");
  server.state.captures[0].current = false;
  await pressButton("Check out");
  act(() => router.push("/unsent-records"));
  await flushPendingWork();

  await pressButton("Dismiss");
  await syncSession(session);
  await openVisitScreen();

  expect(screen.getByText("0 of 1")).toBeOnTheScreen();
});
