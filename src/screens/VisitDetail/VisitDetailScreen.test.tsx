import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import type { Answer, FormField, Visit } from "@/api/generated";
import type { FakeServerData } from "@dev/fake-server/state";
import { flushPendingWork } from "@test/advanceTime";
import {
  buildCapture,
  buildField,
  buildMedia,
  buildProduct,
  buildSurveyResponse,
  buildTimestamp,
  buildVisit,
  FORM,
  SURVEY,
  TODAY,
  WORKER,
} from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { renderSupervisorApp } from "@test/renderSupervisorApp";
import { createTestServer } from "@test/testServer";

const VISIT = buildVisit({ status: "completed", checkOutAt: buildTimestamp("09:41") });
const PATH = `/visit/${VISIT.id}`;

function renderVisit(overrides: Partial<Visit> = {}, data: Partial<FakeServerData> = {}) {
  return renderSupervisorApp(PATH, { visits: [{ ...VISIT, ...overrides }], ...data });
}

function renderAnswer(
  field: Partial<FormField>,
  answer: Answer,
  data: Partial<FakeServerData> = {},
) {
  const forms = [{ ...FORM, fields: [buildField({ key: "answer", ...field })] }];
  const captures = [buildCapture({ visitId: VISIT.id, values: { answer } })];
  return renderVisit({}, { forms, captures, ...data });
}

test("a completed visit shows its times and duration", async () => {
  await renderVisit();

  expect(screen.getByLabelText("Check-in: 09:00")).toBeVisible();
  expect(screen.getByLabelText("Check-out: 09:41")).toBeVisible();
  expect(screen.getByLabelText("Duration: 41 min")).toBeVisible();
});

test("the duration is the difference between the displayed times", async () => {
  await renderVisit({
    checkInAt: `${TODAY}T10:38:50-06:00`,
    checkOutAt: `${TODAY}T11:22:05-06:00`,
  });

  expect(screen.getByLabelText("Duration: 44 min")).toBeVisible();
});

test("a check-out before the check-in gives a duration of 0", async () => {
  await renderVisit({ checkOutAt: buildTimestamp("08:30") });

  expect(screen.getByLabelText("Duration: 0 min")).toBeVisible();
});

test("a visit left open on an earlier day has no duration", async () => {
  await renderVisit({ status: "in_progress", date: "2026-03-13", checkOutAt: null });

  expect(screen.getByText("No check-out")).toBeVisible();
  expect(screen.getByLabelText("Duration: –")).toBeVisible();
});

test("a check-in with a weak signal shows its accuracy", async () => {
  await renderVisit({ checkInAccuracyM: 250 });

  expect(screen.getByText("Weak GPS signal: accurate to 250 m")).toBeVisible();
});

test.each([100, null])("an accuracy of %p is not called weak", async (checkInAccuracyM) => {
  await renderVisit({ checkInAccuracyM });

  expect(screen.queryByText(/Weak GPS signal/)).toBeNull();
});

test("a far check-in shows its distance and reason", async () => {
  await renderVisit({ far: true, distanceM: 400, farReason: "Street closed" });

  expect(screen.getByText("Checked in 400 m from the store")).toBeVisible();
  expect(screen.getByText("“Street closed”")).toBeVisible();
});

test.each<[FormField["type"], Answer, string]>([
  ["number", 0, "0"],
  ["number", 12.345, "12.345"],
  ["yes_no", false, "No"],
  ["text", "Moved to aisle 4", "Moved to aisle 4"],
  ["multiple_choice", ["End cap", "Cooler"], "Cooler"],
  ["photo", null, "Not answered"],
])("a %s answer of %j reads %s", async (type, answer, expectedText) => {
  await renderAnswer({ type }, answer);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("a question is worded as in the version that was answered", async () => {
  const forms = [{ ...FORM, version: 2, fields: [buildField({ label: "Price with tax" })] }];
  await renderVisit(
    {},
    { forms, previousForms: [FORM], captures: [buildCapture({ visitId: VISIT.id })] },
  );

  expect(screen.getByText("Price")).toBeVisible();
  expect(screen.queryByText("Price with tax")).toBeNull();
});

test("a deactivated product keeps its image beside its value", async () => {
  const image = buildMedia();
  const product = buildProduct({ imageUrl: image.url, active: false });
  await renderAnswer(
    { type: "product_list", productIds: [product.id] },
    { [product.id]: 14 },
    { products: [product], media: [image] },
  );

  expect(await screen.findByLabelText("Cola 600 ml")).toBeVisible();
  expect(screen.getByText("14")).toBeVisible();
});

test("a photo opens full screen at its own position", async () => {
  const media = [buildMedia(), buildMedia()];
  await renderAnswer(
    { type: "photo" },
    media.map((photo) => photo.url),
    { media },
  );

  await pressButton("Photo 2 of 2");

  expect(screen.getByText("Photo 2 of 2")).toBeVisible();
});

test("a full-screen photo shows a spinner until it has loaded", async () => {
  const photo = buildMedia();
  await renderAnswer({ type: "photo" }, [photo.url], { media: [photo] });
  await pressButton("Photo 1 of 1");
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();

  screen.UNSAFE_getAllByType(Image).forEach((image) => fireEvent(image, "load"));

  expect(screen.queryByLabelText("Loading")).toBeNull();
});

test("a survey response appears as soon as its event arrives", async () => {
  const { server } = await renderVisit({}, { surveys: [SURVEY] });
  expect(screen.getByText("No answers")).toBeVisible();

  server.state.responses.push(buildSurveyResponse({ visitId: VISIT.id }));
  server.publishEvent({ type: "capture", userId: WORKER.id, date: TODAY, visitId: VISIT.id });
  await flushPendingWork();

  expect(screen.getByText("Is it on display?")).toBeVisible();
});

test("a worker reads their own visit, without a link to the supervisor's screens", async () => {
  await renderApp({ user: WORKER, path: PATH, server: createTestServer({ visits: [VISIT] }) });

  expect(screen.getByText("Ana Torres")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Ana Torres/ })).toBeNull();
});

test("a visit that does not exist says so", async () => {
  await renderSupervisorApp(PATH);

  expect(screen.getByText(/This no longer exists/)).toBeVisible();
});
