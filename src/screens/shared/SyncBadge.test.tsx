import { act, screen } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import { buildCheckInRecord, buildCheckOutRecord, buildPingRecord } from "@test/factories";
import { renderComponent } from "@test/renderComponent";
import { createTestServer } from "@test/testServer";

import { SyncBadge } from "./SyncBadge";

const CHECK_IN = buildCheckInRecord();
const VISIT_RECORDS = [CHECK_IN, buildCheckOutRecord(CHECK_IN)];

test.each([
  ["Synced", "only a ping waits", [buildPingRecord()], 503],
  ["2 pending", "two records wait", VISIT_RECORDS, 503],
  ["1 failed", "one of two records is refused", VISIT_RECORDS, 422],
])('says "%s" when %s', async (expectedLabel, _situation, records, status) => {
  const { server, session } = await renderComponent(<SyncBadge />);
  server.failRequests("*", status);

  for (const record of records) await act(() => session.sync.saveRecord(record));
  await flushPendingWork();

  expect(screen.getByRole("button", { name: expectedLabel })).toBeVisible();
});

test('says "Not up to date" while the route has not been downloaded', async () => {
  const server = createTestServer();
  server.failRequests("GET /route", 503);

  await renderComponent(<SyncBadge />, { server });

  expect(screen.getByRole("button", { name: "Not up to date" })).toBeVisible();
});
