import {
  buildCapture,
  buildField,
  buildForm,
  buildSurvey,
  buildVisit,
  FORM,
  STORE,
} from "@test/factories";

import { listMissingTasks, listVisitTasks } from "./visitTasks";

const VISIT = buildVisit();
const CAPTURE = buildCapture({ visitId: VISIT.id, values: { price: 12.5 } });
const REVISED_FORM = { ...FORM, version: 2, fields: [buildField({ key: "facings" })] };
const NO_SOURCES = { forms: [], surveys: [], captures: [], responses: [], drafts: [] };

function listTasks(sources, visit = VISIT) {
  return listVisitTasks(visit, { ...NO_SOURCES, ...sources });
}

function buildDraft(priceText) {
  return {
    visitId: VISIT.id,
    definitionId: FORM.id,
    version: 1,
    fields: FORM.fields,
    values: { "field/price": priceText },
    photoUrls: [],
    lastSavedAt: null,
  };
}

test.each([
  ["on its first day", { activeFrom: "2026-03-16" }, 1],
  ["on its last day", { activeTo: "2026-03-16" }, 1],
  ["before it starts", { activeFrom: "2026-03-17" }, 0],
  ["after it ends", { activeTo: "2026-03-15" }, 0],
  ["for this store", { storeIds: [STORE.id] }, 1],
  ["for another store", { storeIds: ["other-store"] }, 0],
  ["that is deactivated", { active: false }, 0],
])("a survey %s is listed only if it applies", (_name, overrides, expectedCount) => {
  expect(listTasks({ surveys: [buildSurvey(overrides)] })).toHaveLength(expectedCount);
});

test("required forms come first", () => {
  const forms = [buildForm({ name: "Competitors" }), FORM];

  const tasks = listTasks({ forms }, { ...VISIT, requiredFormIds: [FORM.id] });

  expect(tasks.map((task) => task.title)).toEqual(["Shelf check", "Competitors"]);
});

test("a form made required after check-in does not block check-out", () => {
  expect(listMissingTasks(listTasks({ forms: [{ ...FORM, required: true }] }))).toEqual([]);
});

test("a form required at check-in still blocks check-out after it is deactivated", () => {
  const forms = [{ ...FORM, active: false }];

  const tasks = listTasks({ forms }, { ...VISIT, requiredFormIds: [FORM.id] });

  expect(listMissingTasks(tasks)).toMatchObject([{ title: "Shelf check" }]);
});

test("a capture of another visit does not complete a required form", () => {
  const tasks = listTasks(
    { forms: [FORM], captures: [buildCapture()] },
    { ...VISIT, requiredFormIds: [FORM.id] },
  );

  expect(listMissingTasks(tasks)).toHaveLength(1);
});

test.each([
  ["untouched", {}, 0],
  ["saved", { captures: [CAPTURE] }, 1],
  ["drafted", { drafts: [buildDraft("3")] }, 1],
])("a deactivated form is listed only once started: %s", (_name, sources, expectedCount) => {
  const forms = [{ ...FORM, active: false }];

  expect(listTasks({ forms, ...sources })).toHaveLength(expectedCount);
});

test.each([
  ["3", 1],
  ["", 2],
])("after a new version, a draft with the price %j opens version %d", (priceText, expected) => {
  const [task] = listTasks({ forms: [REVISED_FORM], drafts: [buildDraft(priceText)] });

  expect(task.draft.version).toBe(expected);
});

test.each([
  ["12,50", false],
  ["13", true],
  ["", true],
])("the draft %j of a capture of 12.5 has unsaved changes: %s", (priceText, expected) => {
  const [task] = listTasks({ forms: [FORM], captures: [CAPTURE], drafts: [buildDraft(priceText)] });

  expect(task.hasUnsavedChanges).toBe(expected);
});
