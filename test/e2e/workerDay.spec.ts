import { expect, INSIDE_ZONE, moveNorth, test, TODAY } from "./support";
import { fetchContentTypes } from "./support/media";
import { createVisitSteps } from "./support/visitSteps";

const TOMORROW = "2026-03-17";
const DAY_QUERY = { query: { startDate: TODAY, endDate: TODAY } };
const FIELDS = [
  { key: "price", label: "Price", type: "number", requiredField: true },
  { key: "shelf", label: "Shelf photos", type: "photo" },
];

/** Signs in a worker who has three stops, a required form and a survey, and waits for the download. */
async function startWorkerDay({ organisation, openPhone, t }) {
  const { worker } = await organisation.createTeam();
  const stores = [];
  for (const [index, name] of [
    "Mercadia Alameda",
    "Mercadia Bucareli",
    "Mercadia Colón",
  ].entries()) {
    stores.push(await organisation.createStore({ name, ...moveNorth(INSIDE_ZONE, index * 300) }));
  }
  await organisation.createSchedule(worker, stores);
  await organisation.createForm({ required: true, fields: FIELDS });
  await organisation.createSurvey();

  const phone = await openPhone(worker);
  const steps = createVisitSteps(phone, t);
  await expect(steps.getButton("Open visit")).toBeVisible();

  async function recordAttendance(buttonName) {
    await phone.openTab("Home");
    await steps.pressButton(buttonName);
    await phone.page.waitForURL("/attendance");
    await steps.pressButton(buttonName);
    if (buttonName === "Clock out") await phone.dialog.pressConfirmButton();
    await phone.page.waitForURL("/home");
  }

  async function startForm(store, priceText) {
    await phone.setPosition(store);
    await steps.openStop(store.name);
    await steps.checkIn();
    await steps.openRow("Shelf check");
    await steps.enterText("Price", priceText);
    await steps.addPhoto();
  }

  async function answerSurvey() {
    await phone.openTab("Surveys");
    await steps.openRow("Manager survey");
    await phone.page.getByRole("radio", { name: "No" }).click();
    await steps.saveAnswers();
  }

  async function finishVisit() {
    await steps.saveAnswers();
    await answerSurvey();
    await steps.checkOut();
  }

  return { stores, phone, steps, recordAttendance, startForm, finishVisit };
}

/** Asserts a shift from 09:00 to 18:30 with three complete visits, each stored exactly once. */
async function expectWholeDayStored({ api }) {
  expect((await api.listAttendanceEvents(DAY_QUERY)).data.items).toHaveLength(2);
  const report = await api.getAttendanceReport({ query: { period: "daily", date: TODAY } });
  expect(report.data.items).toMatchObject([
    { workedHours: expect.closeTo(9.5, 0), late: false, autoClosed: false },
  ]);

  const visit = { status: "completed", planned: true, far: false, date: TODAY, responseCount: 1 };
  expect((await api.listVisits(DAY_QUERY)).data.items).toMatchObject([visit, visit, visit]);
  expect((await api.getVisitReport(DAY_QUERY)).data.coveragePercent).toBe(100);

  const captures = (await api.listCaptures(DAY_QUERY)).data.items;
  expect(captures.map((capture) => capture.values.price).sort()).toEqual([10.5, 11.5, 12.5]);
  const photoUrls = [...new Set(captures.flatMap((capture) => capture.photoUrls))];
  expect(await fetchContentTypes(api, photoUrls)).toEqual(Array(3).fill("image/jpeg"));
}

test("a worker's whole day reaches the server", async ({ organisation, openPhone, clock, t }) => {
  test.slow();
  const day = await startWorkerDay({ organisation, openPhone, t });

  await day.recordAttendance("Clock in");
  for (const [index, store] of day.stores.entries()) {
    await clock.setTime(`1${index}:00`);
    await day.startForm(store, `1${index},5`);
    await day.finishVisit();
  }
  await clock.setTime("18:30");
  await day.recordAttendance("Clock out");

  await expect(day.steps.getButton("Synced")).toBeVisible();
  await expectWholeDayStored(organisation);
});

test("a whole day offline, with restarts, arrives once the next morning", async ({
  organisation,
  openPhone,
  clock,
  t,
}) => {
  test.slow();
  const day = await startWorkerDay({ organisation, openPhone, t });
  const { phone, steps, stores } = day;
  await phone.setAirplaneMode(true);
  await phone.restartApp();

  await day.recordAttendance("Clock in");
  await day.startForm(stores[0], "10,5");
  await day.finishVisit();

  await clock.setTime("12:00");
  await day.startForm(stores[1], "11,5");
  await expect(phone.page.getByText("Draft saved")).toBeVisible();
  await phone.restartApp();
  await steps.openStop(stores[1].name);
  await steps.openRow("Draft · 2 of 2 answered");
  await expect(phone.page.getByRole("textbox", { name: "Price" })).toHaveValue("11,5");
  await day.finishVisit();

  await clock.setTime("16:00");
  await day.startForm(stores[2], "12,5");
  await day.finishVisit();
  await clock.setTime("18:30");
  await day.recordAttendance("Clock out");

  await clock.setTime("08:00", TOMORROW);
  await phone.restartApp();
  await expect(steps.getButton("14 pending")).toBeVisible();
  expect((await organisation.api.listVisits(DAY_QUERY)).data.items).toEqual([]);

  await phone.setAirplaneMode(false);
  await expect(steps.getButton("Synced")).toBeVisible();
  await expectWholeDayStored(organisation);
});
