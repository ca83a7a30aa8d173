import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { SECOND_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { ADMIN, buildStore, SUPERVISOR } from "@test/factories";
import { fillFields, selectOption } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderComponent } from "@test/renderComponent";
import { createTestServer } from "@test/testServer";

import { ItemPickerField } from "./ItemPickerField";
import { MultiItemPickerSheet } from "./MultiItemPickerSheet";

const ALAMEDA = buildStore({ name: "Alameda" });
const BOSQUE = buildStore({ name: "Bosque" });
const CONDESA = buildStore({ name: "Condesa" });
const CLOSED_STORE = buildStore({ name: "Antigua", active: false });
const KIOSKS = Array.from({ length: 60 }, (_, index) => buildStore({ name: `Kiosk ${index}` }));

function createServer() {
  return createTestServer({ stores: [ALAMEDA, BOSQUE, CONDESA, CLOSED_STORE, ...KIOSKS] });
}

async function renderPicker(buildElement: (onChange: jest.Mock) => ReactElement) {
  const onChange = jest.fn();
  const server = createServer();
  await renderComponent(buildElement(onChange), { user: ADMIN, server });
  return { onChange, server };
}

function renderField(value: string | null = null) {
  return renderPicker((onChange) => (
    <ItemPickerField
      catalogue="stores"
      label="Store"
      noneLabel="Any store"
      value={value}
      onChange={onChange}
    />
  ));
}

function renderMultiPicker(values: string[] = []) {
  return renderPicker((onChange) => (
    <MultiItemPickerSheet
      catalogue="stores"
      title="Stores"
      values={values}
      onChange={onChange}
      onClose={jest.fn()}
    />
  ));
}

function toggleStore(name: string) {
  return userEvent.press(screen.getByRole("checkbox", { name: new RegExp(name) }));
}

test("choosing an item reports its id and closes the sheet", async () => {
  const { onChange } = await renderField();

  await selectOption("Store", /Bosque/);

  expect(onChange).toHaveBeenCalledWith(BOSQUE.id);
  expect(screen.queryByLabelText("Search")).toBeNull();
});

test("the empty choice reports null", async () => {
  const { onChange } = await renderField(ALAMEDA.id);

  await selectOption("Store", "Any store");

  expect(onChange).toHaveBeenCalledWith(null);
});

test("a deactivated value is named as such, and is not offered", async () => {
  await renderField(CLOSED_STORE.id);

  await pressButton("Store: Antigua (deactivated)");

  expect(screen.queryByRole("radio", { name: /Antigua/ })).toBeNull();
});

test("scrolling to the end requests the next page", async () => {
  const { server } = await renderMultiPicker();

  fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
  await flushPendingWork();

  expect(server.getRequests("GET /stores")).toHaveLength(2);
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(63);
});

test("a failed list loads on Retry", async () => {
  const { server } = await renderField();
  server.failRequests("GET /stores", 503, { count: 1 });
  await pressButton("Store: Any store");

  await pressButton("Retry");

  expect(screen.getByRole("radio", { name: /Alameda/ })).toBeOnTheScreen();
});

test.each([
  { user: ADMIN, buttonCount: 1 },
  { user: SUPERVISOR, buttonCount: 0 },
])(
  "an empty list shows $buttonCount Add buttons to the role $user.role",
  async ({ user, buttonCount }) => {
    await renderComponent(
      <ItemPickerField
        catalogue="stores"
        label="Store"
        noneLabel="Any"
        value={null}
        onChange={jest.fn()}
      />,
      { user, server: createTestServer({ stores: [] }) },
    );

    await pressButton("Store: Any");

    expect(screen.queryAllByRole("button", { name: "Add store" })).toHaveLength(buttonCount);
  },
);

test("a multiple selection keeps its order and appends in tap order", async () => {
  const { onChange } = await renderMultiPicker([CLOSED_STORE.id, BOSQUE.id]);

  await toggleStore("Condesa");
  await toggleStore("Bosque");
  await toggleStore("Alameda");
  await pressButton("Done");

  expect(onChange.mock.calls).toEqual([[[CLOSED_STORE.id, CONDESA.id, ALAMEDA.id]]]);
});

test("closing the sheet keeps the selection", async () => {
  const { onChange } = await renderMultiPicker();

  await toggleStore("Bosque");
  await pressButton("Close");

  expect(onChange).toHaveBeenCalledWith([BOSQUE.id]);
});

test("Select all adds every match, including those of later pages", async () => {
  await renderMultiPicker([ALAMEDA.id]);
  await fillFields({ Search: "kiosk" });
  await advanceTime(SECOND_MS);

  await pressButton("Select all");

  expect(screen.getByText("61 selected")).toBeOnTheScreen();
});

test("Deselect all removes only the matches", async () => {
  await renderMultiPicker([ALAMEDA.id, BOSQUE.id]);
  await fillFields({ Search: "bosque" });
  await advanceTime(SECOND_MS);

  await pressButton("Deselect all");

  expect(screen.getByText("1 selected")).toBeOnTheScreen();
});
