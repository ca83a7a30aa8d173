import { screen } from "@testing-library/react-native";

import { Text } from "@/components/Text";
import { ADMIN, buildStore } from "@test/factories";
import { renderComponent } from "@test/renderComponent";
import { createTestServer } from "@test/testServer";

import { useItemsByIds } from "./useItemsByIds";

function StoreCount({ ids }: { ids: string[] }) {
  return <Text>{useItemsByIds("stores", ids).data?.size} loaded</Text>;
}

test.each([
  [0, 0],
  [100, 1],
  [250, 3],
])("%d ids are loaded with %d requests", async (storeCount, requestCount) => {
  const stores = Array.from({ length: storeCount }, () => buildStore());
  const server = createTestServer({ stores });

  await renderComponent(<StoreCount ids={stores.map(({ id }) => id)} />, { user: ADMIN, server });

  expect(screen.getByText(`${storeCount} loaded`)).toBeOnTheScreen();
  expect(server.getRequests("GET /stores")).toHaveLength(requestCount);
});
