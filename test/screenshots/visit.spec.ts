import { expect, moveNorth, test, TODAY } from "./support";
import { createVisitSteps } from "../e2e/support/visitSteps";

/** Opens the fourth stop of the demo worker's route, with the phone at that store. */
async function openDemoStop({ demo, openPhone, t }) {
  const query = { date: TODAY, userId: demo.worker.id };
  const stops = (await demo.organisation.api.listRouteStops({ query })).data.items;
  const phone = await openPhone(demo.worker);
  const steps = createVisitSteps(phone, t);
  await phone.setPosition(stops[3]);
  await steps.openStop(stops[3].storeName);
  return { stops, phone, steps, page: phone.page };
}

function waitForNoticeToHide(page, text) {
  return expect(page.getByText(text, { exact: true })).toBeHidden();
}

test.describe.configure({ timeout: 300_000 });

test("check-in", async ({ demo, openPhone, capture, t }) => {
  const { stops, phone, steps, page } = await openDemoStop({ demo, openPhone, t });
  await expect(page.getByText(t("visit.checkIn.nearTitle"))).toBeVisible();
  await capture("check-in");

  await phone.setPosition(moveNorth(stops[3], -400));
  await expect(steps.getButton(t("visit.checkIn.wrongPin"))).toBeVisible();
  await steps.pressButton(t("visit.checkIn.action"));
  await capture("check-in-far-invalid");
  await steps.pressButton(t("visit.checkIn.wrongPin"));
  await capture("check-in-far");

  await steps.pressButton(t("visit.skip.action"));
  await steps.pressButton(t("visit.skip.reasons.closed"));
  await capture("could-not-visit");
  await steps.pressButton(t("visit.skip.confirm"));

  await phone.setPosition(stops[3]);
  await phone.setAccuracy(250);
  await steps.openStop(stops[3].storeName);
  await waitForNoticeToHide(page, t("visit.skip.saved"));
  await capture("check-in-after-skip-weak-gps");

  await steps.checkIn();
  await steps.pressButton(t("common.back"));
  await steps.openStop(stops[4].storeName);
  await waitForNoticeToHide(page, t("visit.checkIn.saved"));
  await capture("check-in-other-visit-open");
});

test("check-in without permission, map or store", async ({
  organisation,
  openPhone,
  capture,
  t,
}) => {
  const worker = await organisation.createWorker();
  const store = await organisation.createStore();
  const phone = await openPhone(worker, { locationPermission: "denied", mapAvailable: false });
  await phone.openPath(`/store/${store.id}/visit`);
  await expect(phone.page.getByRole("button", { name: t("visit.checkIn.action") })).toBeDisabled();
  await capture("check-in-no-permission");

  await phone.openPath(`/store/${worker.id}/visit`);
  await expect(phone.page.getByText(t("visit.unknownStore.title"))).toBeVisible();
  await capture("check-in-unknown-store");
});

test("visit, metric forms and camera", async ({ demo, openPhone, clock, capture, t }) => {
  const { phone, steps, page } = await openDemoStop({ demo, openPhone, t });
  await steps.checkIn();
  await steps.openRow("Shelf audit");
  await steps.pressButton(t("common.save"));
  await waitForNoticeToHide(page, t("visit.checkIn.saved"));
  await capture("metric-form-invalid");

  await steps.pressButton(t("answers.addPhoto"));
  await expect(steps.getButton(t("camera.shutter"))).toBeEnabled();
  await capture("camera");
  await steps.pressButton(t("camera.shutter"));
  await expect(page.getByRole("img", { name: t("camera.review") })).toBeVisible();
  await capture("camera-review");
  await steps.pressButton(t("camera.usePhoto"));
  await steps.addPhoto();
  await steps.pressButton(t("camera.viewer.position", { number: 2, total: 2 }));
  await capture("photo-viewer");
  await steps.pressButton(t("common.close"));

  await steps.enterText("Cola 600 ml", "6");
  await steps.enterText("Orange 600 ml", "4");
  await steps.enterText("Mineral water 1 l", "0");
  await page.getByRole("checkbox", { name: "End cap" }).click();
  await page.getByRole("checkbox", { name: "Branded cooler" }).click();
  await expect(page.getByText(t("visit.draft.saved"))).toBeVisible();
  await capture("metric-form");
  await steps.saveAnswers();

  await steps.openRow("Price check");
  await steps.enterText("Price of Cola 600 ml (MXN)", "185");
  await page.getByRole("radio", { name: t("answers.yes") }).click();
  await steps.pressButton(t("common.save"));
  await waitForNoticeToHide(page, t("visit.form.saved"));
  await capture("metric-form-numbers");
  await steps.enterText("Price of Cola 600 ml (MXN)", "1,250");
  await steps.pressButton(t("common.save"));
  await capture("metric-form-thousands-separator");
  await steps.pressButton(t("common.back"));

  await steps.openRow("Competitor activity");
  await capture("metric-form-choices");
  await steps.pressButton(t("common.back"));

  await clock.setTime("12:01");
  await steps.pressButton(t("visit.checkOut.action"));
  await page.getByRole("heading", { name: /Mercadia/ }).scrollIntoViewIfNeeded();
  await capture("visit");
  await phone.openTab(t("visit.product.tab"));
  await capture("visit-products");

  await phone.openTab(t("visit.form.tab"));
  await phone.setPermission("camera", "denied");
  await steps.openRow("Shelf audit");
  await steps.getButton(t("common.openSettings")).scrollIntoViewIfNeeded();
  await capture("metric-form-saved-no-camera");
});

test("survey", async ({ demo, openPhone, capture, t }) => {
  const { phone, steps, page } = await openDemoStop({ demo, openPhone, t });
  await steps.checkIn();
  await phone.openTab(t("visit.survey.tab"));
  await waitForNoticeToHide(page, t("visit.checkIn.saved"));
  await capture("visit-surveys");

  await steps.openRow("Store manager survey");
  await steps.pressButton(t("visit.survey.next"));
  await capture("survey-invalid");
  await page.getByRole("radio", { name: t("answers.no") }).click();
  await steps.pressButton(t("visit.survey.next"));
  await page.getByRole("radio", { name: "Most of the time" }).click();
  await capture("survey");
});

test("long option list, empty tab and refused camera", async ({
  organisation,
  openPhone,
  capture,
  t,
}) => {
  const worker = await organisation.createWorker();
  const store = await organisation.createStore();
  const options = Array.from({ length: 24 }, (_, index) => `Aisle ${index + 1}`);
  await organisation.createForm({
    fields: [
      {
        key: "aisles",
        label: "Which aisles stock our products?",
        type: "multiple_choice",
        options,
      },
      { key: "shelf", label: "Shelf photos", type: "photo" },
    ],
  });
  const phone = await openPhone(worker, { cameraPermission: "undetermined" });
  const { page } = phone;
  const steps = createVisitSteps(phone, t);
  await phone.openPath(`/store/${store.id}/visit`);
  await steps.checkIn();
  await phone.openTab(t("visit.survey.tab"));
  await waitForNoticeToHide(page, t("visit.checkIn.saved"));
  await capture("visit-empty-tab");

  await phone.openTab(t("visit.form.tab"));
  await steps.openRow("Shelf check");
  await steps.pressButton(t("answers.browseOptions", { total: 24 }));
  await page.getByRole("checkbox", { name: "Aisle 3" }).click();
  await capture("metric-form-option-sheet");
  await steps.pressButton(t("common.done"));
  await expect(steps.getButton(t("common.done"))).toBeHidden();
  await capture("metric-form-long-options");

  await steps.pressButton(t("answers.addPhoto"));
  await phone.dialog.pressButton("Deny");
  await expect(page.getByRole("heading", { name: t("camera.accessNeeded") })).toBeVisible();
  await capture("camera-access-needed");
});

test("check-in again, a visit open at midnight, and a closed form", async ({
  organisation,
  openPhone,
  clock,
  capture,
  t,
}) => {
  const worker = await organisation.createWorker();
  const store = await organisation.createStore();
  await organisation.createSchedule(worker, [store]);
  const phone = await openPhone(worker);
  const steps = createVisitSteps(phone, t);
  await steps.openStop(store.name);
  await steps.checkIn();
  await clock.setTime("09:25");
  await steps.checkOut();

  await phone.setPosition(moveNorth(store, -400));
  await steps.openStop(store.name);
  await waitForNoticeToHide(phone.page, t("visit.checkOut.saved"));
  await capture("check-in-after-visit");

  await steps.pressButton(t("visit.checkIn.wrongPin"));
  await steps.checkIn();
  await clock.setTime("00:01", "2026-03-17");
  await expect(steps.getButton(t("visit.unfinished.action"))).toBeVisible();
  await waitForNoticeToHide(phone.page, t("visit.checkIn.saved"));
  await capture("visit-unfinished");

  await phone.openPath(`/visit/${worker.id}/form/${store.id}`);
  await expect(phone.page.getByText(t("visit.draft.unavailableTitle"))).toBeVisible();
  await capture("metric-form-unavailable");
});
