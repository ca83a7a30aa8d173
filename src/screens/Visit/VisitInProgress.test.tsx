import { screen } from "@testing-library/react-native";

import { advanceTime } from "@test/advanceTime";
import { buildForm, buildProduct, buildTimestamp, buildVisit, FORM, SURVEY } from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import {
  doublePressButton,
  failStorageWrites,
  renderVisitInProgress,
  renderVisitScreen,
  selectTab,
  syncSession,
} from "@test/renderVisit";

const REQUIRED_FORM = { ...FORM, required: true };

async function enterPrice() {
  await pressButton(/Shelf check/);
  await fillFields({ Price: "12" });
}

test("the visit shows the time since check-in", async () => {
  await renderVisitScreen({ visits: [buildVisit({ checkInAt: buildTimestamp("08:43") })] });

  await advanceTime(60_000);

  expect(screen.getByText("Checked in at 08:43")).toBeOnTheScreen();
  expect(screen.getByText("18 min")).toBeOnTheScreen();
});

test("check-out is refused with the name of the missing form", async () => {
  const { server } = await renderVisitInProgress({ forms: [REQUIRED_FORM] });

  await pressButton("Check out");

  expect(screen.getByText("Finish Shelf check first")).toBeOnTheScreen();
  expect(server.getRequests("POST /visits/*/check-out")).toEqual([]);
});

test("saving the missing form removes the refusal", async () => {
  await renderVisitInProgress({ forms: [REQUIRED_FORM] });
  await pressButton("Check out");

  await enterPrice();
  await pressButton("Save");

  expect(screen.queryByText("Finish Shelf check first")).toBeNull();
  expect(screen.getByText("1 of 1")).toBeOnTheScreen();
});

test("a required form that is deactivated during the visit can still be completed", async () => {
  const { server, session } = await renderVisitInProgress({ forms: [REQUIRED_FORM] });
  server.state.forms[0].active = false;
  await syncSession(session);

  await enterPrice();
  await pressButton("Save");
  await pressButton("Check out");

  expect(server.state.visits).toMatchObject([{ status: "completed", captureCount: 1 }]);
});

test("optional forms and surveys do not block check-out", async () => {
  const { server } = await renderVisitInProgress({ forms: [FORM], surveys: [SURVEY] });

  await pressButton("Check out");

  expect(server.state.visits).toMatchObject([{ status: "completed" }]);
  expect(screen).toHavePathname("/home");
});

test("a double tap checks out once", async () => {
  const { server } = await renderVisitInProgress();

  await doublePressButton("Check out");

  expect(server.getRequests("POST /visits/*/check-out")).toHaveLength(1);
});

test("a failed check-out is shown and leaves the visit open", async () => {
  const { device } = await renderVisitInProgress();
  failStorageWrites(device);

  await pressButton("Check out");

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Check out" })).toBeEnabled();
});

test("check-out warns of a draft, and declining keeps it", async () => {
  const { device } = await renderVisitInProgress({ forms: [FORM, buildForm({ name: "Rivals" })] });
  await enterPrice();
  await pressButton("Back");
  device.phone.confirmationAnswer = false;

  await pressButton("Check out");

  expect(device.system.showConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: "Your unsaved answers in Shelf check will be discarded." }),
  );
  expect(screen.getByText("Draft · 1 of 1 answered")).toBeOnTheScreen();
});

test("a confirmed check-out drops the drafts", async () => {
  const { server, session } = await renderVisitInProgress({ forms: [FORM] });
  await enterPrice();
  await pressButton("Back");

  await pressButton("Check out");

  expect(session.storage.drafts.drafts).toEqual([]);
  expect(server.state.captures).toEqual([]);
});

test("Could not visit after check-in keeps the saved answers", async () => {
  const forms = [FORM, buildForm({ name: "Rivals", required: true })];
  const { server } = await renderVisitInProgress({ forms });
  await enterPrice();
  await pressButton("Save");

  await pressButton("Could not visit");
  await fillFields({ Reason: " Asked to leave " });
  await pressButton("Mark as not visited");

  expect(server.state.visits).toMatchObject([
    { status: "cancelled", cancelReason: "Asked to leave", captureCount: 1 },
  ]);
  expect(screen).toHavePathname("/home");
});

test("Could not visit warns of a draft", async () => {
  await renderVisitInProgress({ forms: [FORM] });
  await enterPrice();
  await pressButton("Back");

  await pressButton("Could not visit");

  expect(screen.getByText("Some answers are not saved")).toBeOnTheScreen();
});

test("the screen closes when another phone has ended the visit", async () => {
  const { server, session } = await renderVisitScreen({ visits: [buildVisit()] });

  Object.assign(server.state.visits[0], {
    status: "completed",
    checkOutAt: buildTimestamp("09:00"),
  });
  await syncSession(session);

  expect(screen).toHavePathname("/home");
});

test("the Products tab searches the active products", async () => {
  const products = [
    buildProduct({ name: "Limón 600 ml" }),
    buildProduct({ name: "Limón 2 l", active: false }),
    buildProduct({ name: "Cola 600 ml" }),
  ];
  await renderVisitInProgress({ products });
  await selectTab("Products");

  await fillFields({ Search: "LIMON" });

  expect(screen.getAllByText(/^SKU/)).toHaveLength(1);
  expect(screen.getByText("Limón 600 ml")).toBeOnTheScreen();
});

test.each([
  ["Metrics", "No forms to fill in"],
  ["Surveys", "No surveys today"],
  ["Products", "No products yet"],
])("an empty %s tab says so", async (tabName, title) => {
  await renderVisitInProgress();

  await selectTab(tabName);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test("the previous visit to the store opens its detail", async () => {
  const previousVisit = buildVisit({
    date: "2026-03-12",
    status: "completed",
    checkInAt: buildTimestamp("10:00", "2026-03-12"),
    checkOutAt: buildTimestamp("10:34", "2026-03-12"),
    captureCount: 2,
  });
  await renderVisitInProgress({ visits: [previousVisit] });
  expect(screen.getByText("34 min · 2 forms")).toBeOnTheScreen();

  await pressButton(/Thursday, 12 March/);

  expect(screen).toHavePathname(`/visit/${previousVisit.id}`);
});
