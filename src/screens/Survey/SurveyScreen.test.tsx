import { screen } from "@testing-library/react-native";

import { advanceTime } from "@test/advanceTime";
import { buildField, buildSurvey } from "@test/factories";
import { fillFields, pressRadio } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { openVisitScreen, renderVisitInProgress, selectTab } from "@test/renderVisit";

const QUESTIONS = [
  buildField({ key: "displayed", label: "On display?", type: "yes_no", requiredField: true }),
  buildField({ key: "notes", label: "Notes", type: "text" }),
  buildField({ key: "score", label: "Score", requiredField: true }),
];

async function openSurvey() {
  await selectTab("Surveys");
  await pressButton(/Spring promotion/);
}

async function renderSurvey() {
  const app = await renderVisitInProgress({ surveys: [buildSurvey({ questions: QUESTIONS })] });
  await openSurvey();
  return app;
}

async function answerFirstQuestion() {
  await pressRadio("No");
  await pressButton("Next");
}

async function completeSurvey(score) {
  await answerFirstQuestion();
  await pressButton("Next");
  await fillFields({ Score: score });
  await pressButton("Save");
}

test("a survey shows one question at a time", async () => {
  await renderSurvey();

  await answerFirstQuestion();

  expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Notes" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: /On display|Score/ })).toBeNull();
});

test("a required question cannot be skipped", async () => {
  await renderSurvey();

  await pressButton("Next");

  expect(screen.getByText("Choose Yes or No.")).toBeOnTheScreen();
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});

test("the previous question keeps its answer", async () => {
  await renderSurvey();
  await answerFirstQuestion();

  await pressButton("Previous");

  expect(screen.getByRole("radio", { name: "No" })).toBeChecked();
});

test("the last question saves the response without the skipped question", async () => {
  const { server } = await renderSurvey();

  await completeSurvey("9");

  expect(server.state.responses.map((row) => row.answers)).toEqual([
    { displayed: false, score: 9 },
  ]);
  expect(screen.getByText("Done")).toBeOnTheScreen();
});

test("answering again replaces the response", async () => {
  const { server } = await renderSurvey();
  await completeSurvey("9");

  await openSurvey();
  await completeSurvey("4");

  expect(server.state.responses.filter((row) => row.current)).toMatchObject([
    { answers: { score: 4 } },
  ]);
});

test("after a restart, a survey resumes at its first unanswered question", async () => {
  const { restartApp } = await renderSurvey();
  await answerFirstQuestion();
  await advanceTime(300);

  await restartApp();
  await openVisitScreen();
  await openSurvey();

  expect(screen.getByText("2 of 3")).toBeOnTheScreen();
});
