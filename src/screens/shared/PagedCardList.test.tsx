import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { Text } from "@/components/Text";
import { usePagedQuery } from "@/features/queries/usePagedQuery";
import { useApi } from "@/features/session/useSession";
import { MINUTE_MS } from "@/lib/dates";
import type { FakeServer } from "@dev/fake-server/FakeServer";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { ADMIN, buildProduct } from "@test/factories";
import { renderComponent } from "@test/renderComponent";
import { createTestServer } from "@test/testServer";

import { PagedCardList } from "./PagedCardList";

const ROUTE = "GET /products";

function ProductList() {
  const api = useApi();
  const pagedQuery = usePagedQuery(["products"], (query) => api.listProducts({ query }));
  return (
    <PagedCardList
      pagedQuery={pagedQuery}
      getKey={(product) => product.id}
      renderRow={(product) => <Text>{product.name}</Text>}
      header={<Text>{pagedQuery.items.length} loaded</Text>}
      empty={<Text>No products</Text>}
    />
  );
}

function createServer(productCount: number) {
  const products = Array.from({ length: productCount }, (_, index) =>
    buildProduct({ name: `Product ${index + 1}` }),
  );
  return createTestServer({ products });
}

function renderList(server = createServer(1)) {
  return renderComponent(<ProductList />, { user: ADMIN, server });
}

async function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushPendingWork();
}

async function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlashList), "endReached");
  await flushPendingWork();
}

async function scrollToEndDuringRefresh(server: FakeServer) {
  const resumeRequests = server.suspendRequests(ROUTE);
  await pullToRefresh();
  await scrollToEnd();
  resumeRequests();
  await flushPendingWork();
}

async function pressRetry() {
  await userEvent.press(screen.getByRole("button", { name: "Retry" }));
  await flushPendingWork();
}

describe("the first page", () => {
  test("shows a skeleton, not the empty state, while it loads", async () => {
    const server = createServer(0);
    server.suspendRequests(ROUTE);

    await renderList(server);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    expect(screen.queryByText("No products")).toBeNull();
  });

  test("shows the empty state when it has no items", async () => {
    await renderList(createServer(0));

    expect(screen.getByText("No products")).toBeVisible();
  });

  test('shows "No connection" when the connection fails', async () => {
    const server = createServer(1);
    server.dropReplies(ROUTE);

    await renderList(server);

    expect(screen.getByText("No connection")).toBeVisible();
  });

  test("explains a server failure", async () => {
    const server = createServer(1);
    server.failRequests(ROUTE, 503);

    await renderList(server);

    expect(screen.getByText("This could not be loaded")).toBeVisible();
    expect(screen.getByText("Vereda is not responding. Try again in a moment.")).toBeVisible();
  });

  test("loads on Retry", async () => {
    const server = createServer(1);
    const stopFailing = server.failRequests(ROUTE, 503);
    await renderList(server);
    stopFailing();

    await pressRetry();

    expect(screen.getByText("Product 1")).toBeVisible();
  });
});

describe("refreshing", () => {
  test("shows the server's changes", async () => {
    const { server } = await renderList();
    server.state.products[0].name = "Renamed";

    await pullToRefresh();

    expect(screen.getByText("Renamed")).toBeVisible();
  });

  test("keeps the rows and states their age after a failure", async () => {
    const { device } = await renderList();
    await advanceTime(5 * MINUTE_MS);
    device.setAirplaneMode(true);

    await pullToRefresh();

    expect(screen.getByText("Product 1")).toBeVisible();
    expect(screen.getByText("Last updated 5 min ago.")).toBeVisible();
  });

  test("removes the warning once Retry succeeds", async () => {
    const { server } = await renderList();
    server.failRequests(ROUTE, 503, { count: 1 });
    await pullToRefresh();

    await pressRetry();

    expect(screen.queryByText("Could not refresh")).toBeNull();
  });
});

describe("the next page", () => {
  test("is not loaded before the end of the list", async () => {
    await renderList(createServer(51));

    expect(screen.getByText("50 loaded")).toBeVisible();
  });

  test("is loaded at the end of the list", async () => {
    await renderList(createServer(51));

    await scrollToEnd();

    expect(screen.getByText("51 loaded")).toBeVisible();
  });

  test("does not cancel a refresh in progress", async () => {
    const { server } = await renderList(createServer(51));
    server.state.products[0].name = "A renamed product";

    await scrollToEndDuringRefresh(server);

    expect(screen.getByText("A renamed product")).toBeVisible();
  });

  test("is loaded once a refresh in progress has ended", async () => {
    const { server } = await renderList(createServer(101));
    await scrollToEnd();

    await scrollToEndDuringRefresh(server);

    expect(screen.getByText("101 loaded")).toBeVisible();
  });

  test("is loaded on Retry after a failure", async () => {
    const { server } = await renderList(createServer(51));
    server.failRequests(ROUTE, 503, { count: 1 });
    await scrollToEnd();

    await pressRetry();

    expect(screen.getByText("51 loaded")).toBeVisible();
  });
});
