import { screen } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import { buildProduct } from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderAdminScreen } from "@test/renderAdminScreen";
import { createTestServer } from "@test/testServer";

const PRODUCT = buildProduct({ name: "Cola", sku: "001" });

function renderEditor(server = createTestServer({ products: [PRODUCT] })) {
  return renderAdminScreen(`products/${PRODUCT.id}`, { server });
}

test("a skeleton is shown while the item loads", async () => {
  const server = createTestServer({ products: [PRODUCT] });
  server.suspendRequests("GET /products/*");

  await renderEditor(server);

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("an item that failed to load is loaded on Retry", async () => {
  const server = createTestServer({ products: [PRODUCT] });
  server.failRequests("GET /products/*", 503, { count: 1 });
  await renderEditor(server);

  await pressButton("Retry");

  expect(screen.getByLabelText("Product name")).toHaveDisplayValue("Cola");
});

test("saving shows a notice and goes back without a question", async () => {
  const { device } = await renderEditor();
  await fillFields({ "Product name": "Cola Zero" });

  await pressButton("Save product");

  expect(screen.getByText("Product saved")).toBeOnTheScreen();
  expect(screen).toHavePathname("/manage");
  expect(device.system.showConfirmation).not.toHaveBeenCalled();
});

test("a failed save is explained and keeps the input", async () => {
  const { server } = await renderEditor();
  server.failRequests("PATCH /products/*", 503);
  await fillFields({ "Product name": "Cola Zero" });

  await pressButton("Save product");

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Product name")).toHaveDisplayValue("Cola Zero");
});

test("a name of only spaces is not sent", async () => {
  const { server } = await renderEditor();
  await fillFields({ "Product name": "  " });

  await pressButton("Save product");

  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  expect(server.getRequests("PATCH /products/*")).toEqual([]);
});

test.each([
  [false, `/admin/products/${PRODUCT.id}`],
  [true, "/manage"],
])("going back with changes follows the answer %s to Discard", async (answer, expectedPath) => {
  const { device } = await renderEditor();
  device.phone.confirmationAnswer = answer;
  await fillFields({ "Product name": "Cola Zero" });

  await pressButton("Back");

  expect(screen).toHavePathname(expectedPath);
});

test("a save that ends after the user has gone back closes no other screen", async () => {
  const server = createTestServer({ products: [PRODUCT] });
  await renderAdminScreen("products", { server });
  await pressButton(/Cola/);
  const resumeRequests = server.suspendRequests("PATCH /products/*");
  await pressButton("Save product");
  await pressButton("Back");

  resumeRequests();
  await flushPendingWork();

  expect(screen).toHavePathname("/admin/products");
});

test.each([true, false])(
  "deactivation follows the answer %s to its confirmation",
  async (answer) => {
    const { server, device } = await renderEditor();
    device.phone.confirmationAnswer = answer;

    await pressButton("Deactivate");

    expect(server.state.products).toMatchObject([{ active: !answer }]);
  },
);

test("reactivating keeps the editor open with its unsaved changes", async () => {
  const server = createTestServer({ products: [{ ...PRODUCT, active: false }] });
  await renderEditor(server);
  await fillFields({ "Product name": "Cola Zero" });

  await pressButton("Reactivate");

  expect(server.state.products).toMatchObject([{ name: "Cola", active: true }]);
  expect(screen.queryByText("Currently deactivated")).toBeNull();
  expect(screen.getByLabelText("Product name")).toHaveDisplayValue("Cola Zero");
});
