import { buildImportJob } from "@test/factories/imports";

import { expect, test } from "./support";
import { getButton } from "../e2e/support/adminSteps";
import { openImport, pickCsvFile } from "../e2e/support/importSteps";

const STORE_LINES = [
  "Código;Nombre de la tienda;Cadena;Dirección;Latitud;Longitud;Radio",
  "001;Mercadia Durango;Mercadia;Durango 230;19,4192;-99,1671;150",
  "002;Farmasol Mazatlán;Farmasol;Av. Mazatlán 15;19,4170;-99,1755;80",
  "003;La Esquina Orizaba;;Orizaba 101;194,186;-99,1598;150",
  "004;;Farmasol;Av. Sonora 84;19,4165;-99,1702;150",
  "005;Farmasol Mérida;Farmasol;Mérida 190;19,4152;-99,1570;1,500",
];

test("an import with errors", async ({ organisation, openPhone, capture, t }) => {
  await organisation.createStore({ code: "001" });
  const phone = await openPhone(organisation.admin);
  const { page, network } = phone;
  await openImport(phone, t, "stores");
  await capture("import-file");

  await pickCsvFile(phone, t, "tiendas.csv", ["Nombre;Ciudad", '"Mercadia;Puebla']);
  await expect(page.getByText(t("imports.fileRefused"))).toBeVisible();
  await capture("import-file-refused");

  await pickCsvFile(phone, t, "Tiendas marzo 2026.csv", STORE_LINES);
  await expect(page.getByText("Tiendas marzo 2026.csv")).toBeVisible();
  await capture("import-columns");

  await page.getByRole("button", { name: "Cadena" }).click();
  await page.getByRole("radio", { name: "Cadena" }).hover();
  await capture("import-column-picker");
  await page.getByRole("radio", { name: "Cadena" }).click();

  await getButton(phone, t("imports.columns.continue")).click();
  await capture("import-review");

  await network.stallRequests("GET /imports");
  await getButton(phone, t("imports.review.start", { count: 2, number: 2 })).click();
  await expect(page.getByText(t("imports.progress.message"))).toBeVisible();
  await capture("import-progress");

  await network.restoreRequests();
  await expect(page.getByText(t("imports.result.title"))).toBeVisible();
  await capture("import-result-with-errors");
});

test("an import of users", async ({ organisation, openPhone, capture, t }) => {
  const phone = await openPhone(organisation.admin);
  const { page, network } = phone;

  async function reviewWithEmailColumn(name: string) {
    await page.getByRole("button", { name: t("imports.fields.email") }).click();
    await page.getByRole("radio", { name }).click();
    await getButton(phone, t("imports.columns.continue")).click();
    await expect(page.getByText(t("imports.review.title"))).toBeVisible();
  }

  await openImport(phone, t, "users");
  await pickCsvFile(phone, t, "equipo.csv", [
    "Nombre,Rol,Buzón,Teléfono",
    "Diego Mora,promotor,diego@example.com,5550 0101",
  ]);
  await expect(page.getByText(t("imports.columns.required"))).toBeVisible();
  await capture("import-columns-missing");

  await reviewWithEmailColumn("Teléfono");
  await capture("import-review-no-valid-rows");
  await getButton(phone, t("common.back")).click();
  await reviewWithEmailColumn("Buzón");
  await capture("import-review-valid");

  await network.failRequests("GET /imports");
  await getButton(phone, t("imports.review.start", { count: 1, number: 1 })).click();
  await expect(page.getByText(t("imports.progress.pollingFailed"))).toBeVisible();
  await capture("import-progress-unavailable");

  await network.restoreRequests();
  await expect(page.getByText(t("imports.result.title"))).toBeVisible();
  await capture("import-result");
});

test("an import whose job fails", async ({ organisation, openPhone, capture, t }) => {
  const phone = await openPhone(organisation.admin);
  await openImport(phone, t, "stores");
  await pickCsvFile(phone, t, "tiendas.csv", STORE_LINES);
  await getButton(phone, t("imports.columns.continue")).click();
  const json = buildImportJob({ status: "failed", errorCode: "internal_error" });
  await phone.page.route("**/imports", (route) => route.fulfill({ json }));

  await getButton(phone, t("imports.review.start", { count: 2, number: 2 })).click();
  await expect(phone.page.getByText(t("imports.result.failed"))).toBeVisible();
  await capture("import-failed");
});
