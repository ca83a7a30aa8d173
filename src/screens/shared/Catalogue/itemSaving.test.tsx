import { act, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildProduct, buildSchedule, FORM, STORE, SURVEY, WORKER, ZONE } from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderAdminScreen } from "@test/renderAdminScreen";
import { createTestServer } from "@test/testServer";

const PRODUCT = buildProduct({ name: "Cola", sku: "001" });
const SCHEDULE = buildSchedule();

function renderEditor(path: string) {
  const data = { products: [PRODUCT], schedules: [SCHEDULE], forms: [FORM], surveys: [SURVEY] };
  return renderAdminScreen(path, { server: createTestServer(data) });
}

describe("after a lost reply", () => {
  async function createStoreWithoutReply() {
    const server = createTestServer({ stores: [] });
    server.dropReplies("POST /stores", { count: 1 });
    await renderAdminScreen("stores/new", { server });
    await fillFields({ "Store name": "Alameda", Coordinates: "19.44, -99.14" });
    await pressButton("Save store");
    return server;
  }

  test("saving a new item again creates no duplicate", async () => {
    const server = await createStoreWithoutReply();

    await pressButton("Save store");

    expect(server.state.stores).toHaveLength(1);
    expect(screen.getByText("Store saved")).toBeOnTheScreen();
  });

  test("a new item keeps what was changed before the second save", async () => {
    const server = await createStoreWithoutReply();
    await fillFields({ "Store name": "Alameda Norte" });

    await pressButton("Save store");

    expect(server.state.stores).toMatchObject([{ name: "Alameda Norte" }]);
  });

  test("a change that is reverted is also reverted on the server", async () => {
    const { server } = await renderEditor(`products/${PRODUCT.id}`);
    server.dropReplies("PATCH /products/*", { count: 1 });
    await fillFields({ "Product name": "Cola Zero" });
    await pressButton("Save product");
    await fillFields({ "Product name": "Cola" });

    await pressButton("Save product");

    expect(server.state.products).toMatchObject([{ name: "Cola" }]);
  });

  test("deleting a schedule again closes its editor", async () => {
    const { server } = await renderEditor(`schedules/${SCHEDULE.id}`);
    server.dropReplies("DELETE /schedules/*", { count: 1 });
    await pressButton("Delete");

    await pressButton("Delete");

    expect(screen).toHavePathname("/manage");
  });
});

describe("while another admin edits", () => {
  test.each([
    ["Save zone", `zones/${ZONE.id}`, {}],
    ["Save store", `stores/${STORE.id}`, {}],
    ["Save product", `products/${PRODUCT.id}`, {}],
    ["Save form", `forms/${FORM.id}`, {}],
    ["Save survey", `surveys/${SURVEY.id}`, {}],
    ["Save schedule", `schedules/${SCHEDULE.id}`, {}],
    ["Save settings", "organisation", {}],
    ["Save user", `users/${WORKER.id}`, { password: null, language: "en" }],
  ])("%s sends no unchanged field", async (saveLabel, path, expectedBody) => {
    const { server } = await renderEditor(path);

    await pressButton(saveLabel);

    expect(server.getRequests(`PATCH /${path}`).map(({ body }) => body)).toEqual([expectedBody]);
  });

  test("their change to another field survives, also after a refetch", async () => {
    const { server, device } = await renderEditor(`products/${PRODUCT.id}`);
    await fillFields({ "Product name": "Cola Zero" });
    act(() => device.setForeground(false));
    server.state.products = [{ ...PRODUCT, sku: "002" }];
    await advanceTime(MINUTE_MS);
    act(() => device.setForeground(true));
    await flushPendingWork();
    expect(server.getRequests("GET /products/*")).toHaveLength(2);

    await pressButton("Save product");

    expect(server.state.products).toMatchObject([{ name: "Cola Zero", sku: "002" }]);
  });
});
