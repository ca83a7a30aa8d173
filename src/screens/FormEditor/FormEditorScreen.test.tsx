import { screen, userEvent } from "@testing-library/react-native";

import { ADMIN, buildField, buildForm, buildProduct } from "@test/factories";
import { fillFields, pressSwitch } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { selectTab } from "@test/renderVisit";
import { createTestServer } from "@test/testServer";

const COLA = buildProduct({ name: "Cola 600 ml" });
const PRICE = buildField({ key: "price", label: "Price", max: 100 });
const POSITION = buildField({
  key: "position",
  label: "Position",
  type: "single_choice",
  options: ["Top", "Bottom"],
});

async function openForm(fields = [PRICE, POSITION], products = [COLA]) {
  const server = createTestServer({ forms: [buildForm({ fields })], products });
  const app = await renderApp({ user: ADMIN, path: "/admin/forms", server });
  await pressButton(/Shelf check/);
  return app;
}

async function openNewForm() {
  const app = await renderApp({ user: ADMIN, path: "/admin/forms" });
  await pressButton("Add form");
  return app;
}

async function startField(typeName, label) {
  await pressButton("Add field");
  await pressButton(typeName);
  await fillFields({ "Field name": label });
}

async function saveForm(server) {
  await pressButton("Save form");
  return server.state.forms[0];
}

test("creates a form that is required for check-out", async () => {
  await openNewForm();
  await fillFields({ "Form name": "Fridge audit" });
  await pressSwitch("Required for check-out");
  await startField("Photo", "Fridge door");
  await pressButton("Done");

  await pressButton("Save form");

  expect(screen.getByText("1 field · Required for check-out")).toBeOnTheScreen();
});

test("refuses a form without a name or a field", async () => {
  const { server } = await openNewForm();

  await pressButton("Save form");

  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  expect(screen.getByText("Add at least one field.")).toBeOnTheScreen();
  expect(server.state.forms).toEqual([]);
});

test("saves the limits and the requirement of a number", async () => {
  const { server } = await openForm([POSITION]);
  await startField("Number", "Temperature");
  await fillFields({ Minimum: "-18", Maximum: "4,5" });
  await pressSwitch("Answer required");
  await pressButton("Done");

  const { fields } = await saveForm(server);

  expect(fields[1]).toMatchObject({ type: "number", min: -18, max: 4.5, requiredField: true });
});

test("saves a product list with yes or no per product", async () => {
  const { server } = await openForm([PRICE]);
  await startField("Product list", "In stock");
  await pressButton("Products: Choose products");
  await userEvent.press(screen.getByRole("checkbox", { name: "Cola 600 ml" }));
  await userEvent.press(screen.getAllByRole("button", { name: "Done" })[0]);
  await selectTab("Yes or no");
  await pressButton("Done");

  const { fields } = await saveForm(server);

  expect(fields[1]).toMatchObject({ productIds: [COLA.id], productValueType: "yes_no" });
});

test("offers to remove deactivated products from a list", async () => {
  const oldProduct = buildProduct({ name: "Cola 355 ml", active: false });
  const field = buildField({ type: "product_list", productIds: [oldProduct.id, COLA.id] });
  const { server } = await openForm([field], [COLA, oldProduct]);
  await pressButton("Price");
  await pressButton("Remove from the list");
  await pressButton("Done");

  expect((await saveForm(server)).fields[0].productIds).toEqual([COLA.id]);
});

test("saves added, moved and removed options", async () => {
  const { server } = await openForm([POSITION]);
  await pressButton("Position");
  await pressButton("Add option");
  await fillFields({ "Option 3": "Middle" });
  await pressButton("Move option 3 up");
  await pressButton("Remove option 1");
  await pressButton("Done");

  expect((await saveForm(server)).fields[0].options).toEqual(["Middle", "Bottom"]);
});

test("Done keeps an invalid field open and explains the problem", async () => {
  await openForm();
  await pressButton("Position");
  await fillFields({ "Option 2": "Top" });

  await pressButton("Done");

  expect(screen.getByText("Two options are the same.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Option 2")).toBeOnTheScreen();
});

test("the field's preview follows what is typed", async () => {
  await openForm();
  await pressButton("Position");

  await fillFields({ "Option 2": "Eye level" });

  expect(screen.getByRole("radio", { name: "Eye level" })).toBeOnTheScreen();
});

test("a renamed field keeps its key in the new version", async () => {
  const { server } = await openForm([PRICE]);
  await pressButton("Price");
  await fillFields({ "Field name": "Shelf price" });
  await pressButton("Done");

  expect(await saveForm(server)).toMatchObject({
    version: 2,
    fields: [{ key: "price", label: "Shelf price" }],
  });
});

test("a change of type drops the settings that no longer apply", async () => {
  const { server } = await openForm([POSITION]);
  await pressButton("Position");
  await pressButton("Type of answer: Single choice");
  await pressButton("Text");
  await pressButton("Done");

  expect((await saveForm(server)).fields[0]).toMatchObject({ type: "text", options: [] });
});

test("a duplicate follows its original and has its own key", async () => {
  const { server } = await openForm();
  await pressButton("Actions for Price");
  await pressButton("Duplicate");

  const { fields } = await saveForm(server);

  expect(fields.map(({ label }) => label)).toEqual(["Price", "Price (copy)", "Position"]);
  expect(fields[1].key).not.toBe("price");
});

test("saves a new order of fields", async () => {
  const { server } = await openForm();
  await pressButton("Actions for Price");
  await pressButton("Move down");

  expect((await saveForm(server)).fields).toEqual([POSITION, PRICE]);
});

test.each([
  [true, [POSITION]],
  [false, [PRICE, POSITION]],
])("removal follows the confirmation's answer %s", async (answer, expectedFields) => {
  const { server, device } = await openForm();
  device.phone.confirmationAnswer = answer;
  await pressButton("Actions for Price");
  await pressButton("Remove");

  expect((await saveForm(server)).fields).toEqual(expectedFields);
});

test("a new field that is dismissed unedited is not added", async () => {
  const { server } = await openForm([PRICE]);
  await pressButton("Add field");
  await pressButton("Multiple choice");
  await pressButton("Close");

  await pressButton("Save form");

  expect(server.getRequests("PATCH /forms/*")[0].body).toEqual({});
});

test("saving points out a field that was dismissed unfinished", async () => {
  const { server } = await openForm();
  await startField("Multiple choice", "Materials");
  await pressButton("Close");

  await pressButton("Save form");

  expect(screen.getByText("Field 3 is not ready")).toBeOnTheScreen();
  expect(server.getRequests("PATCH /forms/*")).toEqual([]);
});

test("the preview validates answers against unsaved limits", async () => {
  await openForm();
  await pressButton("Price");
  await fillFields({ Maximum: "50" });
  await pressButton("Done");
  await selectTab("Preview");

  await fillFields({ Price: "60" });
  await pressButton("Check these answers");

  expect(screen.getByText("Enter a number up to 50.")).toBeOnTheScreen();
});

test("saving from the preview reveals the validation errors", async () => {
  await openNewForm();
  await selectTab("Preview");

  await pressButton("Save form");

  expect(screen.getByText("Enter a name.")).toBeVisible();
});

test("announces the version that an edit creates", async () => {
  await openForm();

  expect(screen.getByText("Editing creates version 2")).toBeOnTheScreen();
});

test("going back asks before it discards a change to the fields", async () => {
  const { device } = await openForm();
  device.phone.confirmationAnswer = false;
  await pressButton("Actions for Price");
  await pressButton("Move down");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Save form" })).toBeOnTheScreen();
});

test("a failed save keeps the edited fields", async () => {
  const { server } = await openForm();
  await pressButton("Actions for Price");
  await pressButton("Duplicate");
  server.failRequests("PATCH /forms/*", 503);

  await pressButton("Save form");

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByText("Price (copy)")).toBeOnTheScreen();
});
