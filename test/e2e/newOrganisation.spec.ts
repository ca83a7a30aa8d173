import type { Translate } from "@/locales/translator";

import {
  expect,
  INSIDE_ZONE,
  moveNorth,
  PASSWORD,
  type Phone,
  test,
  TIME_ZONE,
  TODAY,
} from "./support";
import { addProduct, addStore, addWorker, addZone } from "./support/adminSteps";
import { addFormOrSurvey, addSchedule } from "./support/builderSteps";
import { submitSignInForm } from "./support/signInForm";
import { createVisitSteps } from "./support/visitSteps";

const ADMIN = { email: "marta@example.com", password: PASSWORD };
const WORKER = { name: "Lucía Ríos", email: "lucia@example.com", password: PASSWORD };

async function setUpOrganisation(phone: Phone, t: Translate) {
  await addZone(phone, t, { name: "Centro" });
  await addStore(phone, t, { name: "Mercadia Juárez", position: INSIDE_ZONE });
  await addStore(phone, t, { name: "Farmasol Hidalgo", position: moveNorth(INSIDE_ZONE, 300) });
  await addProduct(phone, t, { name: "Mineral water 1 L", sku: "750100" });
  await addFormOrSurvey(phone, t, "forms", {
    name: "Shelf check",
    requiredForCheckOut: true,
    fields: [
      {
        type: "multiple_choice",
        label: "Materials",
        options: ["Poster", "Fridge"],
        required: true,
      },
      { type: "product_list", label: "Shelf price", productNames: ["Mineral water 1 L"] },
    ],
  });
  await addFormOrSurvey(phone, t, "surveys", {
    name: "Manager survey",
    fields: [{ type: "text", label: "What sells best?" }],
  });
  await addWorker(phone, t, { ...WORKER, zoneName: "Centro" });
  await addSchedule(phone, t, {
    workerName: WORKER.name,
    weekdayName: "Monday",
    storeNames: ["Mercadia Juárez", "Farmasol Hidalgo"],
  });
}

async function completeVisit(phone: Phone, t: Translate) {
  const visit = createVisitSteps(phone, t);
  await visit.openStop("Mercadia Juárez");
  await visit.checkIn();
  await visit.openRow("Shelf check");
  await phone.page.getByRole("checkbox", { name: "Fridge" }).click();
  await visit.enterText("Mineral water 1 L", "12.5");
  await visit.saveAnswers();
  await phone.openTab("Surveys");
  await visit.openRow("Manager survey");
  await visit.enterText("What sells best?", "Water");
  await visit.saveAnswers();
  await visit.checkOut();
}

test("an organisation goes from the create command to a completed visit", async ({
  server,
  openPhone,
  openApi,
  t,
}) => {
  test.slow();
  await server.runFlaskCommand([
    "create-organisation",
    "--name=Distribuidora Norte",
    `--timezone=${TIME_ZONE}`,
    "--admin-name=Marta Vidal",
    `--admin-email=${ADMIN.email}`,
    `--password=${ADMIN.password}`,
  ]);

  const adminPhone = await openPhone(undefined, { position: INSIDE_ZONE });
  const checklist = adminPhone.page.getByRole("heading", { name: t("manage.setup.title") });
  await submitSignInForm(adminPhone.page, t, ADMIN);
  await expect(checklist).toBeVisible();
  await setUpOrganisation(adminPhone, t);
  await expect(checklist).toBeHidden();

  const workerPhone = await openPhone(undefined, { position: INSIDE_ZONE });
  await submitSignInForm(workerPhone.page, t, WORKER);
  await completeVisit(workerPhone, t);

  const api = await openApi(ADMIN);
  const query = { startDate: TODAY, endDate: TODAY };
  await expect
    .poll(async () => (await api.listVisits({ query })).data.items)
    .toMatchObject([{ status: "completed", planned: true }]);
  const { data: captures } = await api.listCaptures({ query });
  const { data: responses } = await api.listResponses({ query });
  expect(captures.items.flatMap(({ values }) => Object.values(values))).toContainEqual(["Fridge"]);
  expect(responses.items.flatMap(({ answers }) => Object.values(answers))).toEqual(["Water"]);
});
