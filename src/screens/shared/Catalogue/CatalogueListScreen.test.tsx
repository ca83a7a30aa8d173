import { screen, userEvent } from "@testing-library/react-native";

import { SECOND_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildProduct } from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderAdminScreen } from "@test/renderAdminScreen";
import { createTestServer } from "@test/testServer";

const PRODUCTS = [
  buildProduct({ name: "Cola" }),
  buildProduct({ name: "Té verde" }),
  buildProduct({ name: "Tonic", active: false }),
];

function renderList(products = PRODUCTS) {
  return renderAdminScreen("products", { server: createTestServer({ products }) });
}

async function searchFor(text: string) {
  await fillFields({ Search: text });
  await advanceTime(SECOND_MS);
}

function getListedNames() {
  return PRODUCTS.map(({ name }) => name).filter((name) => screen.queryByText(name));
}

test("only active items are listed at first", async () => {
  await renderList();

  expect(getListedNames()).toEqual(["Cola", "Té verde"]);
});

test("deactivated items have their own tab", async () => {
  await renderList();

  await userEvent.press(screen.getByRole("tab", { name: "Deactivated" }));
  await flushPendingWork();

  expect(getListedNames()).toEqual(["Tonic"]);
});

test("a search lists the server's matches", async () => {
  await renderList();

  await searchFor("te ver");

  expect(getListedNames()).toEqual(["Té verde"]);
});

test("a search without results says that nothing matches", async () => {
  await renderList();

  await searchFor("soap");

  expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
});

test("an empty catalogue says that nothing is set up", async () => {
  await renderList([]);

  expect(screen.getByText("No products yet")).toBeOnTheScreen();
});

test("an added item is in the list on return", async () => {
  await renderList([]);

  await pressButton("Add product");
  await fillFields({ "Product name": "Cola", SKU: "001" });
  await pressButton("Save product");

  expect(screen).toHavePathname("/admin/products");
  expect(getListedNames()).toEqual(["Cola"]);
});

test("a reopened editor shows the server's current values", async () => {
  const { server } = await renderList();
  await pressButton(/Cola/);
  await pressButton("Back");
  server.state.products.forEach((product) => (product.sku = `new-${product.name}`));

  await pressButton(/Cola/);

  expect(screen.getByLabelText("SKU")).toHaveDisplayValue("new-Cola");
});
