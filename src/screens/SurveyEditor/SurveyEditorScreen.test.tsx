import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import { ADMIN, buildSurvey, STORE } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { selectTab } from "@test/renderVisit";
import { createTestServer } from "@test/testServer";

function openSurveyList(surveys) {
  return renderApp({ user: ADMIN, path: "/admin/surveys", server: createTestServer({ surveys }) });
}

async function openSurvey(overrides = {}) {
  const app = await openSurveyList([buildSurvey(overrides)]);
  await pressButton("Spring promotion");
  return app;
}

test("a new survey runs for a month at every store", async () => {
  const { server } = await openSurveyList([]);
  await pressButton("Add survey");
  await userEvent.paste(screen.getByLabelText("Survey name"), "Easter");
  await pressButton("Add question");
  await pressButton("Yes or no");
  await userEvent.paste(screen.getByLabelText("Question text"), "Is there a display?");
  await pressButton("Done");

  await pressButton("Save survey");

  expect(server.state.surveys).toMatchObject([
    {
      title: "Easter",
      activeFrom: "2026-03-16",
      activeTo: "2026-04-15",
      storeIds: null,
      questions: [{ type: "yes_no", label: "Is there a display?" }],
    },
  ]);
});

test("a first day after the last day moves the last day", async () => {
  const { server } = await openSurvey();
  await pressButton("First day: 1 Mar 2026");
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", "2026-04-10");
  await flushPendingWork();

  await pressButton("Save survey");

  expect(server.state.surveys[0]).toMatchObject({
    activeFrom: "2026-04-10",
    activeTo: "2026-04-10",
  });
});

test("limits a survey to the chosen stores", async () => {
  const { server } = await openSurvey();
  await selectTab("Chosen stores");
  await pressButton("Stores: Choose stores");
  await userEvent.press(screen.getByRole("checkbox", { name: "Mercado Alameda" }));
  await pressButton("Done");

  await pressButton("Save survey");

  expect(server.state.surveys[0].storeIds).toEqual([STORE.id]);
});

test("refuses an empty choice of stores", async () => {
  await openSurvey();
  await selectTab("Chosen stores");

  await pressButton("Save survey");

  expect(screen.getByText("Choose at least one store.")).toBeOnTheScreen();
});

test("extends a survey to all stores", async () => {
  const { server } = await openSurvey({ storeIds: [STORE.id] });
  await selectTab("All stores");

  await pressButton("Save survey");

  expect(server.state.surveys[0].storeIds).toBeNull();
});

test("keeps the chosen stores after a switch to all stores and back", async () => {
  await openSurvey({ storeIds: [STORE.id] });

  await selectTab("All stores");
  await selectTab("Chosen stores");

  expect(screen.getByRole("button", { name: "Stores: 1 selected" })).toBeOnTheScreen();
});

test.each([
  [{ activeTo: "2026-03-15" }, "Ended"],
  [{ activeFrom: "2026-03-17" }, "Starts 17 Mar"],
])('the list marks a survey with %j as "%s"', async (overrides, expectedLabel) => {
  await openSurveyList([buildSurvey(overrides)]);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
