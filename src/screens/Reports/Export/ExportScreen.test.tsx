import { act, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import type { ExportJob } from "@/api/generated";
import { SECOND_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { FORM, NOW, WORKER } from "@test/factories";
import { pressRadio } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { pressTab, renderReports } from "@test/renderReports";

const SUBMIT_BUTTON = /^Export .*(Mar|March)/;
const JOB_ROUTE = "GET /exports/*";
const FILE_ROUTE = "GET /exports/*/file";

const RUNNING_JOB: Omit<ExportJob, "id"> = {
  status: "running",
  processedCount: 0,
  totalCount: null,
  errorCode: null,
  errorMessage: null,
  createdAt: NOW,
  fileName: "Attendance.csv",
  contentType: "text/csv",
  fileUrl: null,
};

/** Each job completes with 12 rows, unless `jobOverrides` says otherwise. */
async function renderWithExports(tabName = "Attendance", jobOverrides: Partial<ExportJob> = {}) {
  const context = await renderReports(tabName, { forms: [FORM] });
  const { server, device } = context;
  server.overrideRoute<ExportJob>("POST /exports", () => ({ ...RUNNING_JOB, id: randomUUID() }));
  server.overrideRoute<ExportJob>(JOB_ROUTE, ({ path }) => ({
    ...RUNNING_JOB,
    id: path.replace("/exports/", ""),
    status: "completed",
    processedCount: 12,
    totalCount: 12,
    fileUrl: `${path}/file`,
    ...jobOverrides,
  }));
  server.overrideRoute(FILE_ROUTE, () => new Response("Person,Hours"));
  return {
    ...context,
    getRequestBody: () => server.getRequests("POST /exports").at(-1)?.body,
    listExportUris: () => [...device.phone.files.keys()].filter((uri) => uri.includes("/exports/")),
  };
}

async function submitExport() {
  await pressButton(SUBMIT_BUTTON);
  await advanceTime(SECOND_MS);
}

async function exportReport() {
  await pressButton("Export");
  await submitExport();
}

describe("the request", () => {
  test("starts from the report's period and person", async () => {
    const { getRequestBody } = await renderWithExports("Visits");
    await pressButton("Person: Everyone");
    await pressRadio("Ana Torres");

    await exportReport();

    expect(getRequestBody()).toEqual({
      report: "visits",
      startDate: "2026-03-16",
      endDate: "2026-03-22",
      userId: WORKER.id,
      format: "xlsx",
      language: "en",
    });
  });

  test("takes the chosen report, half-month and format", async () => {
    const { getRequestBody } = await renderWithExports();
    await pressButton("Export");

    await pressRadio("Totals per person");
    await pressButton("1–15 Mar");
    await pressTab("Text (CSV)");
    await submitExport();

    expect(getRequestBody()).toMatchObject({
      report: "attendance_totals",
      startDate: "2026-03-01",
      endDate: "2026-03-15",
      format: "csv",
    });
  });

  test.each([
    ["Results", { report: "answers", chain: "Mercado", formId: FORM.id }],
    ["Visits", { report: "visits", chain: "Mercado" }],
    ["Daily attendance", { report: "attendance" }],
  ])("for %s keeps only the filters that apply", async (reportName, expectedFields) => {
    const { getRequestBody } = await renderWithExports("Results");
    await pressButton("Chain: All chains");
    await pressRadio("Mercado");
    await pressButton("Export");

    await pressRadio(reportName);
    await submitExport();

    expect(getRequestBody()).toEqual({
      startDate: "2026-03-16",
      endDate: "2026-03-22",
      format: "xlsx",
      language: "en",
      ...expectedFields,
    });
  });
});

describe("a running job", () => {
  const progress = { ...RUNNING_JOB, processedCount: 500, totalCount: 2000 };

  test("shows its progress", async () => {
    await renderWithExports("Attendance", progress);

    await exportReport();

    expect(screen.getByRole("progressbar", { name: "500 of 2,000 rows" })).toHaveAccessibilityValue(
      { now: 25 },
    );
  });

  test("is no longer polled after Cancel", async () => {
    const { server } = await renderWithExports("Attendance", progress);
    await exportReport();
    await pressButton("Cancel");
    const requestCount = server.getRequests(JOB_ROUTE).length;

    await advanceTime(10 * SECOND_MS);

    expect(server.getRequests(JOB_ROUTE)).toHaveLength(requestCount);
  });
});

describe("the file", () => {
  test("opens in the share sheet once", async () => {
    const { device, listExportUris } = await renderWithExports();

    await exportReport();
    await advanceTime(10 * SECOND_MS);

    const file = { uri: listExportUris()[0], name: "Attendance.csv", mimeType: "text/csv" };
    expect(device.system.shareFile.mock.calls).toEqual([[file]]);
  });

  test("is not shared when it has no rows", async () => {
    const { device } = await renderWithExports("Attendance", { totalCount: 0 });

    await exportReport();

    expect(screen.getByText("No data for this period")).toBeVisible();
    expect(device.system.shareFile).not.toHaveBeenCalled();
  });

  test("is downloaded with a new token when the first has expired", async () => {
    const { server } = await renderWithExports();
    await pressButton("Export");
    server.expireAccessTokens();
    server.failRequests(FILE_ROUTE, 401, { count: 1 });

    await submitExport();

    const [rejectedRequest, repeatedRequest] = server.getRequests(FILE_ROUTE);
    expect(repeatedRequest?.status).toBe(200);
    expect(repeatedRequest?.headers.authorization).not.toBe(rejectedRequest?.headers.authorization);
  });

  test("replaces the previous export", async () => {
    const { device, listExportUris } = await renderWithExports();
    await exportReport();
    await pressButton("Close");

    await submitExport();

    expect(device.system.shareFile).toHaveBeenCalledTimes(2);
    expect(listExportUris()).toHaveLength(1);
  });

  test("is deleted by signing out", async () => {
    const { services, listExportUris } = await renderWithExports();
    await exportReport();
    expect(listExportUris()).toHaveLength(1);

    act(() => void services.sessionManager.signOut());
    await flushPendingWork();

    expect(listExportUris()).toEqual([]);
  });

  test("is deleted when its download ends after signing out", async () => {
    const { server, services, listExportUris } = await renderWithExports();
    let sendReply = (_response: Response) => {};
    server.overrideRoute(
      FILE_ROUTE,
      () => new Promise<Response>((resolve) => (sendReply = resolve)),
    );
    await exportReport();
    act(() => void services.sessionManager.signOut());
    await flushPendingWork();

    sendReply(new Response("Person,Hours"));
    await flushPendingWork();

    expect(server.getRequests(FILE_ROUTE)[0]?.status).toBe(200);
    expect(listExportUris()).toEqual([]);
  });
});

describe("Retry", () => {
  test.each([
    ["POST /exports", 2],
    [JOB_ROUTE, 1],
    [FILE_ROUTE, 1],
  ])("after a failure of %s finishes with %i job requests", async (route, expectedCount) => {
    const { server } = await renderWithExports();
    const restoreRequests = server.failRequests(route, 503);
    await exportReport();
    restoreRequests();

    await pressButton("Retry");
    await advanceTime(SECOND_MS);

    expect(screen.getByText("Your file is ready")).toBeVisible();
    expect(server.getRequests("POST /exports")).toHaveLength(expectedCount);
  });

  test("starts a new job after the server explained why the first failed", async () => {
    const failure = { status: "failed", errorCode: "excel_limit_exceeded", fileUrl: null } as const;
    const { server } = await renderWithExports("Attendance", failure);
    await exportReport();
    expect(screen.getByText(/^This report is too large for Excel/)).toBeVisible();

    await pressButton("Retry");

    expect(server.getRequests("POST /exports")).toHaveLength(2);
  });
});
