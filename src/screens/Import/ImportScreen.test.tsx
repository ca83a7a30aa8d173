import { screen } from "@testing-library/react-native";

import { advanceTime } from "@test/advanceTime";
import { ADMIN, buildImportJob, buildImportPreview, buildStore, ROW_ERROR } from "@test/factories";
import { pressRadio } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

const COMPLETED_JOB = buildImportJob({ status: "completed", createdCount: 2, updatedCount: 1 });

async function openImport(preview = buildImportPreview()) {
  const app = await renderApp({ user: ADMIN, path: "/admin/stores" });
  app.server.overrideRoute("POST /imports/preview", preview);
  app.server.overrideRoute("POST /imports", buildImportJob());
  app.device.phone.pickedSpreadsheet = app.device.createSpreadsheet("tiendas.csv", "Clave,Nombre");
  await pressButton("Import");
  return app;
}

async function openColumns(preview?) {
  const app = await openImport(preview);
  await pressButton("Choose file");
  return app;
}

async function startImport(polledJob) {
  const app = await openColumns();
  app.server.overrideRoute("GET /imports/*", polledJob);
  await pressButton("Continue");
  await pressButton("Import 3 rows");
  await advanceTime(1000);
  return app;
}

async function selectColumn(fieldName, columnName) {
  await pressButton(fieldName);
  await pressRadio(columnName);
}

describe("the file step", () => {
  test("preselects the resource type of the link", async () => {
    await renderApp({ user: ADMIN, path: "/admin/import?resourceType=users" });

    expect(screen.getByRole("radio", { name: "Users" })).toBeChecked();
  });

  test("shares the template of the selected resource type", async () => {
    const { server, device } = await openImport();
    server.overrideRoute("GET /imports/template", () => new Response("workbook"));
    await pressRadio("Products");

    await pressButton("Get a template");

    expect(server.getRequests("GET /imports/template")).toMatchObject([
      { query: { resourceType: "products", language: "en" } },
    ]);
    expect(device.system.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: "Products.xlsx" }),
    );
  });

  test("refuses a file above 20 MB without uploading it", async () => {
    const { server, device } = await openImport();
    device.phone.pickedSpreadsheet.sizeBytes = 20 * 1024 * 1024 + 1;

    await pressButton("Choose file");

    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(server.getRequests("POST /imports*")).toEqual([]);
  });

  test.each([
    [{ reason: "empty_file" }, /no rows with data/],
    [{ reason: "legacy_or_encrypted_workbook" }, /old Excel file/],
    [{ reason: "unsupported_format" }, /in another format/],
    [{ reason: "malformed_csv", row: 12 }, /Row 12 cannot be read/],
    [{ reason: "reason_of_a_newer_server" }, /Use a CSV or XLSX file/],
  ])("explains the unreadable file %j", async (details, expectedText) => {
    const { server } = await openImport();
    server.failRequests("POST /imports/preview", 422, { code: "unreadable_file", details });

    await pressButton("Choose file");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [{ unit: "rows", limit: 100_000 }, /more than 100,000 rows/],
    [{ unit: "columns", limit: 500 }, /more than 500 columns/],
    [{ unit: "cells", limit: 10_000_000 }, /more than 10,000,000 cells/],
    [{ unit: "expanded_bytes", limit: 104_857_600 }, /too much data/],
  ])("explains the exceeded limit %j", async (details, expectedText) => {
    const { server } = await openImport();
    server.failRequests("POST /imports/preview", 413, { code: "too_large", details });

    await pressButton("Choose file");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("the columns step", () => {
  test("shows each field's column with sample values", async () => {
    await openColumns();

    expect(screen.getByRole("button", { name: "Name" })).toHaveTextContent(
      /Nombre.*Alameda · Roma/,
    );
  });

  test("blocks Continue when a required field loses its column", async () => {
    await openColumns();

    await selectColumn("Chain", "Nombre");

    expect(screen.getByText("Required. Choose its column.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  test("does not upload the file again for an unchanged mapping", async () => {
    const { server } = await openColumns();

    await pressButton("Continue");

    expect(server.getRequests("POST /imports/preview")).toHaveLength(1);
  });

  test("previews a changed mapping again", async () => {
    const { server } = await openColumns();
    server.overrideRoute(
      "POST /imports/preview",
      buildImportPreview({ createdCount: 3, updatedCount: 0 }),
    );
    await selectColumn("Code", "Not imported");

    await pressButton("Continue");

    expect(screen.getByLabelText("To add: 3")).toBeOnTheScreen();
  });

  test("imports with the changed mapping, in which unmapped fields are null", async () => {
    const { session } = await openColumns();
    const createImport = jest.spyOn(session.api, "createImport");
    await selectColumn("Code", "Not imported");
    await selectColumn("Name", "Sucursal");
    await pressButton("Continue");

    await pressButton("Import 3 rows");

    expect(createImport.mock.calls[0][0].body.columnMapping).toBe(
      '{"code":null,"name":"Sucursal","chain":null}',
    );
  });

  test("ignores a preview that arrives after going back", async () => {
    const { server } = await openColumns();
    server.overrideRoute(
      "POST /imports/preview",
      () => new Promise((resolve) => setTimeout(resolve, 5000, buildImportPreview())),
    );
    await selectColumn("Code", "Not imported");
    await pressButton("Continue");
    await pressButton("Back");

    await advanceTime(5000);

    expect(screen.getByText("Step 1 of 3")).toBeOnTheScreen();
  });
});

describe("the review step", () => {
  async function openReview(overrides) {
    const app = await openColumns(buildImportPreview(overrides));
    await pressButton("Continue");
    return app;
  }

  test("gives an error's row, column, value and cause", async () => {
    await openReview({ errorCount: 1, errors: [ROW_ERROR] });

    expect(screen.getByText("Row 4 · Radio")).toBeOnTheScreen();
    expect(screen.getByText("“1,500”")).toBeOnTheScreen();
    expect(screen.getByText(/without a thousands separator/)).toBeOnTheScreen();
  });

  test("says when only the first errors are listed", async () => {
    await openReview({ errorCount: 1200, errors: [ROW_ERROR, { ...ROW_ERROR, row: 5 }] });

    expect(screen.getByText(/the first 2 of 1,200 rows/)).toBeOnTheScreen();
  });

  test("offers another file when no row is valid", async () => {
    await openReview({ createdCount: 0, updatedCount: 0, errorCount: 1, errors: [ROW_ERROR] });

    await pressButton("Choose another file");

    expect(screen.getByText("Step 1 of 3")).toBeOnTheScreen();
  });

  test("Back returns to the columns", async () => {
    await openReview({});

    await pressButton("Back");

    expect(screen.getByText("Match the columns")).toBeOnTheScreen();
  });

  test("a failed upload can be repeated", async () => {
    const { device } = await openReview({});
    device.setAirplaneMode(true);

    await pressButton("Import 3 rows");

    expect(screen.getByText("No connection")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import 3 rows" })).toBeEnabled();
  });
});

describe("the job", () => {
  test("shows its progress", async () => {
    await startImport(buildImportJob({ processedCount: 2 }));

    expect(screen.getByText("Rows processed: 2 of 3")).toBeOnTheScreen();
  });

  test("is polled until it completes, also after a failed request", async () => {
    const { server } = await startImport(buildImportJob());
    server.overrideRoute("GET /imports/*", COMPLETED_JOB);
    server.failRequests("GET /imports/*", 503, { count: 1 });

    await advanceTime(3000);

    expect(screen.getByLabelText("Added: 2")).toBeOnTheScreen();
  });

  test("is no longer polled once it has completed", async () => {
    const { server } = await startImport(COMPLETED_JOB);

    await advanceTime(3000);

    expect(server.getRequests("GET /imports/*")).toHaveLength(1);
  });

  test("refreshes the list behind it", async () => {
    const { server } = await startImport(buildImportJob());
    server.state.stores.push(buildStore({ name: "Roma" }));
    server.overrideRoute("GET /imports/*", COMPLETED_JOB);
    await advanceTime(3000);

    await pressButton("Done");

    expect(screen.getByText("Roma")).toBeOnTheScreen();
  });

  test("refreshes the list also after the admin has left it running", async () => {
    const { server } = await startImport(buildImportJob());
    await pressButton("Back");

    server.state.stores.push(buildStore({ name: "Roma" }));
    server.overrideRoute("GET /imports/*", COMPLETED_JOB);
    await advanceTime(3000);

    expect(screen.getByText("Roma")).toBeOnTheScreen();
  });

  test("reports a failure", async () => {
    await startImport(buildImportJob({ status: "failed", errorCode: "internal_error" }));

    expect(screen.getByText("Nothing was imported")).toBeOnTheScreen();
  });

  test("asks before the admin leaves it running", async () => {
    const { device } = await startImport(buildImportJob());
    device.phone.confirmationAnswer = false;

    await pressButton("Back");

    expect(screen).toHavePathname("/admin/import");
  });
});
