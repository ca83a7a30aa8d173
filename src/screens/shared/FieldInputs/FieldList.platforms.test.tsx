import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { AnswerEditor } from "@/features/answers/AnswerEditor";
import { toAnswers } from "@/features/answers/draftValues";
import { flushPendingWork } from "@test/advanceTime";
import { buildField, buildProduct } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderComponent } from "@test/renderComponent";
import { createTestServer } from "@test/testServer";

import { FieldList } from "./FieldList";

const PRODUCTS = Array.from({ length: 500 }, (_, index) =>
  buildProduct({ name: `Limón ${index}`, sku: `S${index}` }),
);
const PRODUCT_LIST = { type: "product_list", productIds: PRODUCTS.map((product) => product.id) };
const MANY_OPTIONS = [...Array.from({ length: 30 }, (_, index) => `Brand ${index}`), "Peñafiel"];

async function renderField(overrides, renderOptions = {}) {
  const fields = [buildField({ key: "answer", label: "Answer", ...overrides })];
  const editor = new AnswerEditor(",");
  await renderComponent(
    <FieldList fields={fields} products={PRODUCTS} editor={editor} />,
    renderOptions,
  );
  return {
    getAnswer: () => toAnswers(fields, editor.values).answer,
    async validateField() {
      act(() => void editor.validateFields(fields));
      await flushPendingWork();
    },
  };
}

async function addPhoto() {
  await pressButton("Add photo");
  await pressButton("Take photo");
  await pressButton("Use photo");
}

test("a number that cannot be negative gets the decimal pad", async () => {
  await renderField({ min: 0 });

  expect(screen.getByLabelText("Answer")).toHaveProp("keyboardType", "decimal-pad");
});

test.each([null, -5])("a number with min %j gets a keypad with a minus", async (min) => {
  await renderField({ min });

  expect(screen.getByLabelText("Answer")).toHaveProp(
    "keyboardType",
    Platform.select({ ios: "numbers-and-punctuation", android: "numeric" }),
  );
});

test.each([
  [{ requiredField: true }, "", "Enter a number."],
  [{ min: 5, max: 60 }, "61", "Enter a number from 5 to 60."],
  [{ min: 0.125 }, "0", "Enter a number from 0.125 up."],
  [{ max: 10 }, "11", "Enter a number up to 10."],
  [{}, "1.2.3", "Use digits only, like 1250 or 12.5."],
])("a number field %j explains why %j is refused", async (limits, text, message) => {
  const { validateField } = await renderField(limits);
  fireEvent.changeText(screen.getByLabelText("Answer"), text);

  await validateField();

  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

test("typing clears the error", async () => {
  const { validateField } = await renderField({ type: "text", requiredField: true });
  await validateField();

  fireEvent.changeText(screen.getByLabelText("Answer"), "Full shelf");

  expect(screen.queryByRole("alert")).toBeNull();
});

test.each([
  [{ type: "yes_no" }, undefined],
  [{ type: "yes_no", requiredField: true }, false],
  [{ type: "single_choice", options: ["No"] }, undefined],
  [{ type: "single_choice", options: ["No"], requiredField: true }, "No"],
])("a second tap withdraws only an optional answer: %j", async (field, expected) => {
  const { getAnswer } = await renderField(field);

  fireEvent.press(screen.getByRole("radio", { name: "No" }));
  fireEvent.press(screen.getByRole("radio", { name: "No" }));

  expect(getAnswer()).toBe(expected);
});

test("multiple choices are stored in the order of the options", async () => {
  const { getAnswer } = await renderField({ type: "multiple_choice", options: ["A", "B", "C"] });

  for (const name of ["C", "B", "A", "B"]) fireEvent.press(screen.getByRole("checkbox", { name }));

  expect(getAnswer()).toEqual(["A", "C"]);
});

test.each([
  ["single_choice", "radio", "Peñafiel"],
  ["multiple_choice", "checkbox", ["Peñafiel"]],
])("a long %s list is searchable", async (type, role, expected) => {
  const { getAnswer } = await renderField({ type, options: MANY_OPTIONS });

  await pressButton("Choose from 31 options");
  fireEvent.changeText(screen.getByRole("searchbox"), "penaf");
  fireEvent.press(screen.getByRole(role));

  expect(getAnswer()).toEqual(expected);
});

test("a product list can take yes or no for each product", async () => {
  const { id } = PRODUCTS[0];
  const field = { type: "product_list", productValueType: "yes_no", productIds: [id] };
  const { getAnswer } = await renderField(field);

  fireEvent.press(screen.getByRole("radio", { name: "No" }));

  expect(getAnswer()).toEqual({ [id]: false });
});

test("a list of 500 products mounts only its first rows", async () => {
  await renderField(PRODUCT_LIST);

  expect(screen.getByLabelText("Limón 0")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Limón 100")).toBeNull();
});

test("a keystroke renders only its own product", async () => {
  await renderField(PRODUCT_LIST);
  const previousProps = screen.getAllByLabelText(/^Limón/).map((input) => input.props);

  fireEvent.changeText(screen.getByLabelText("Limón 1"), "4");

  const renderedInputs = screen
    .getAllByLabelText(/^Limón/)
    .filter((input) => !previousProps.includes(input.props));
  expect(renderedInputs.map((input) => input.props.value)).toEqual(["4"]);
});

test("a product found by search keeps its value after the search is cleared", async () => {
  const { getAnswer } = await renderField(PRODUCT_LIST);

  fireEvent.changeText(screen.getByRole("searchbox"), "limon s499");
  fireEvent.changeText(screen.getByLabelText("Limón 499"), "3");
  await pressButton("Clear search");

  expect(getAnswer()).toEqual({ [PRODUCTS[499].id]: 3 });
});

test("a failed validation clears a search that hides the invalid product", async () => {
  const { validateField } = await renderField({ ...PRODUCT_LIST, max: 10 });
  fireEvent.changeText(screen.getByLabelText("Limón 0"), "11");
  fireEvent.changeText(screen.getByRole("searchbox"), "s499");

  await validateField();

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a number up to 10.");
});

test("a photo field takes at most five photos", async () => {
  const { getAnswer } = await renderField({ type: "photo" });

  for (let photoCount = 0; photoCount < 5; photoCount += 1) await addPhoto();

  expect(new Set(getAnswer()).size).toBe(5);
  expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
});

test("a photo is removed from its viewer", async () => {
  const { getAnswer } = await renderField({ type: "photo" });
  await addPhoto();
  await addPhoto();
  const [, secondUrl] = getAnswer();

  await pressButton("Photo 1 of 2");
  await pressButton("Remove");

  expect(getAnswer()).toEqual([secondUrl]);
});

test("a photo field without camera permission says so", async () => {
  const device = createFakeDevice(createTestServer());
  device.phone.permissions.camera = "denied";

  await renderField({ type: "photo" }, { device });

  expect(screen.getByText("Camera access needed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
});

test("a text answer does not scroll itself, which would leave it behind the iOS keyboard", async () => {
  await renderField({ type: "text" });

  expect(screen.getByLabelText("Answer")).toHaveProp("scrollEnabled", false);
});
