import { act, screen } from "@testing-library/react-native";

import { advanceTime, flushPendingWork } from "@test/advanceTime";
import {
  ADMIN,
  buildCapture,
  buildField,
  buildMedia,
  buildProduct,
  buildTimestamp,
  buildVisit,
  FORM,
  WORKER,
} from "@test/factories";
import { fillFields, pressRadio } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import {
  doublePressButton,
  failStorageWrites,
  openVisitScreen,
  renderVisitInProgress,
  renderVisitScreen,
  syncSession,
} from "@test/renderVisit";
import { startSession } from "@test/startSession";

const DISPLAY_FIELD = buildField({
  key: "display",
  type: "single_choice",
  options: ["A", "B", "C"],
});

function openForm() {
  return pressButton(/Shelf check/);
}

async function renderForm(overrides = {}) {
  const app = await renderVisitInProgress({ forms: [{ ...FORM, ...overrides }] });
  await openForm();
  return app;
}

async function savePrice(text) {
  await fillFields({ Price: text });
  await pressButton("Save");
}

async function restartAtForm({ restartApp }) {
  await restartApp();
  await openVisitScreen();
  await openForm();
}

async function publishNewVersion({ server, session }, fields) {
  const { session: adminSession } = await act(() => startSession({ user: ADMIN, server }));
  await adminSession.api.updateForm({ path: { id: FORM.id }, body: { fields } });
  await syncSession(session);
}

function listCurrentValues(server) {
  return server.state.captures.filter((row) => row.current).map((row) => row.values);
}

test("12,50 is saved as 12.5 after leaving and returning", async () => {
  const { server } = await renderForm();
  await fillFields({ Price: "12,50" });
  await pressButton("Back");

  await openForm();
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("12,50");
  await pressButton("Save");

  expect(listCurrentValues(server)).toEqual([{ price: 12.5 }]);
});

test("0 and No are valid required answers, and a blank number is not zero", async () => {
  const fields = [
    buildField({ requiredField: true }),
    buildField({ key: "tagged", label: "Tagged", type: "yes_no", requiredField: true }),
    buildField({ key: "facings", label: "Facings" }),
  ];
  const { server } = await renderForm({ fields });

  await pressRadio("No");
  await savePrice("0");

  expect(server.getRequests("POST /captures")[0].body.values).toEqual({ price: 0, tagged: false });
});

test("an invalid form is not saved", async () => {
  const { server } = await renderForm({ fields: [buildField({ max: 10 })] });

  await savePrice("11");

  expect(screen.getByText("Enter a number up to 10.")).toBeOnTheScreen();
  expect(server.getRequests("POST /captures")).toEqual([]);
});

test("a double tap saves once", async () => {
  const { server } = await renderForm();
  await fillFields({ Price: "12" });

  await doublePressButton("Save");

  expect(server.state.captures).toHaveLength(1);
  expect(screen.getByRole("button", { name: "Check out" })).toBeOnTheScreen();
});

test("a failed save is shown and can be repeated", async () => {
  const { server, device } = await renderForm();
  const restoreStorage = failStorageWrites(device);
  await savePrice("12");
  expect(screen.getByText("Not saved")).toBeOnTheScreen();

  restoreStorage();
  await pressButton("Save");

  expect(listCurrentValues(server)).toEqual([{ price: 12 }]);
});

test("a draft that cannot be stored is reported, and leaving asks first", async () => {
  const { device } = await renderForm();
  device.phone.confirmationAnswer = false;
  failStorageWrites(device);

  await fillFields({ Price: "12" });
  await advanceTime(300);
  await pressButton("Back");

  expect(screen.getByText("Draft not saved")).toBeOnTheScreen();
  expect(screen.queryByText("Draft saved")).toBeNull();
});

test("a draft survives a restart once it says Draft saved", async () => {
  const app = await renderForm();
  await fillFields({ Price: "7," });
  await screen.findByText("Draft saved");

  await restartAtForm(app);

  expect(screen.getByLabelText("Price")).toHaveDisplayValue("7,");
});

test("moving to the background stores the draft at once", async () => {
  const app = await renderForm();
  await fillFields({ Price: "7" });

  act(() => app.device.setForeground(false));
  await flushPendingWork();

  expect(app.session.storage.drafts.drafts).toMatchObject([{ values: { "field/price": "7" } }]);
});

test("the photo of a draft survives a restart and is uploaded", async () => {
  const app = await renderForm({ fields: [buildField({ key: "shelf", type: "photo" })] });
  for (const name of ["Add photo", "Take photo", "Use photo"]) await pressButton(name);
  await screen.findByText("Draft saved");

  await restartAtForm(app);
  await pressButton("Save");

  expect(listCurrentValues(app.server)).toEqual([{ shelf: [app.server.state.media[0].url] }]);
  expect(screen.getByText("Saved 09:00 · 1 photo")).toBeOnTheScreen();
});

test.each(["Back", "Save"])(
  "after %s, the answer B keeps version 1 although version 2 drops B",
  async (buttonName) => {
    const app = await renderForm({ fields: [DISPLAY_FIELD] });
    await pressRadio("B");
    await pressButton(buttonName);
    await publishNewVersion(app, [{ ...DISPLAY_FIELD, options: ["A", "C"] }]);

    await restartAtForm(app);
    await pressButton("Save");

    expect(app.server.state.captures.at(-1)).toMatchObject({
      current: true,
      formVersion: 1,
      values: { display: "B" },
    });
  },
);

test("a capture from another phone opens in the newest version, with a notice", async () => {
  const visit = buildVisit();
  const captures = [buildCapture({ visitId: visit.id })];
  const app = await renderVisitScreen({ forms: [FORM], visits: [visit], captures });
  await publishNewVersion(app, [buildField({ label: "Shelf price" })]);

  await openForm();

  expect(screen.getByText("The questions have changed")).toBeOnTheScreen();
  expect(screen.getByLabelText("Shelf price")).toHaveDisplayValue("12.5");
});

test("an edit replaces the capture even if the clock was set back", async () => {
  const { server } = await renderForm();
  await savePrice("12");
  jest.setSystemTime(new Date(buildTimestamp("08:00")));

  await openForm();
  await savePrice("13");

  expect(server.state.captures).toHaveLength(2);
  expect(listCurrentValues(server)).toEqual([{ price: 13 }]);
});

test("an edit that was not saved leaves the capture as it was", async () => {
  const { server } = await renderForm();
  await savePrice("12");

  await openForm();
  await fillFields({ Price: "13" });
  await pressButton("Back");

  expect(screen.getByText("Changes not saved")).toBeOnTheScreen();
  expect(listCurrentValues(server)).toEqual([{ price: 12 }]);
});

test("deleting a capture makes the form due again", async () => {
  const { server } = await renderForm({ required: true });
  await savePrice("12");

  await openForm();
  await pressButton("Delete saved answers");

  expect(listCurrentValues(server)).toEqual([]);
  expect(screen.getByText("0 of 1")).toBeOnTheScreen();
  expect(screen.getByText("1 question")).toBeOnTheScreen();
});

test("a save after a deletion and a download counts even if the clock was set back", async () => {
  const app = await renderForm();
  await savePrice("12");
  await openForm();
  await pressButton("Delete saved answers");
  await syncSession(app.session);
  jest.setSystemTime(new Date(buildTimestamp("08:00")));

  await restartAtForm(app);
  await savePrice("13");

  expect(listCurrentValues(app.server)).toEqual([{ price: 13 }]);
});

test("a product's image shows after a cold start in airplane mode", async () => {
  const image = buildMedia({ userId: ADMIN.id });
  const product = buildProduct({ imageUrl: image.url });
  const fields = [buildField({ type: "product_list", productIds: [product.id] })];
  const app = await renderVisitInProgress({
    forms: [{ ...FORM, fields }],
    products: [product],
    media: [image],
  });
  act(() => app.device.setAirplaneMode(true));

  await restartAtForm(app);

  const [productImage] = screen.getAllByLabelText("Cola 600 ml");
  expect(productImage.props.source).toMatchObject([{ uri: expect.stringMatching(/^file:/) }]);
});

test("a link to a form outside a visit opens no form", async () => {
  await renderApp({ user: WORKER, path: `/visit/${buildVisit().id}/form/${FORM.id}` });

  expect(screen.getByText("These questions are closed")).toBeOnTheScreen();
});
