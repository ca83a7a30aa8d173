import { serve } from "@hono/node-server";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import type { AddressInfo } from "node:net";

import type { Api, ErrorCode, User } from "@/api/generated";
import { MULTIPART_OPTIONS } from "@/api/multipart";
import { createFakeServer } from "@dev/fake-server/FakeServer";
import { ADMIN, ORGANISATION } from "@test/factories";

import {
  buildTimestamp,
  expect,
  INSIDE_ZONE,
  OUTSIDE_ZONE,
  PASSWORD,
  test,
  TODAY,
} from "./support";
import { createUserApi, TestOrganisation } from "./support/TestOrganisation";

const UPLOAD_TIME = "18:00";
const PHOTO = readFileSync(require.resolve("../../dev/demo-data/product-images/00412.png"));
const DATE_RANGE = { startDate: TODAY, endDate: TODAY };

type OpenApi = (user: User) => Promise<Api>;
type Scenario = Awaited<ReturnType<typeof createScenario>>;

function expectError(request: Promise<unknown>, status: number, code: ErrorCode) {
  return expect(request).rejects.toMatchObject({ status, code });
}

/** Sends `body`, repeats it, then sends it with `changes`. Returns the stored record. */
async function expectIdempotentWrite<Body, Result>(
  sendBody: (body: Body) => Promise<{ status: number; data: Result }>,
  body: Body,
  changes: Partial<Body>,
) {
  const { status, data } = await sendBody(body);
  expect(status).toBe(201);
  expect(await sendBody(body)).toMatchObject({ status: 200, data });
  await expectError(sendBody({ ...body, ...changes }), 409, "id_conflict");
  return data;
}

async function createScenario(organisation: TestOrganisation, openApi: OpenApi) {
  const { worker, supervisor } = await organisation.createTeam();
  const store = await organisation.createStore();
  const closedStore = await organisation.createStore({ name: "Farmasol Norte", lat: 19.449 });
  await organisation.createSchedule(worker, [store, closedStore]);
  return {
    store,
    closedStore,
    form: await organisation.createForm({ required: true }),
    survey: await organisation.createSurvey(),
    visitId: randomUUID(),
    api: await openApi(worker),
    colleagueApi: await openApi(await organisation.createWorker({ name: "Diego Mora" })),
    supervisorApi: await openApi(supervisor),
  };
}

async function downloadRoute({ api }: Scenario) {
  const { headers } = await api.listStores();
  const conditionalRequest = { headers: { "If-None-Match": headers.etag }, validateStatus: null };
  expect((await api.listStores(conditionalRequest)).status).toBe(304);

  expect((await api.estimateRoute({ query: INSIDE_ZONE })).data.items).toMatchObject([
    { seq: 1, etaMinutes: 0 },
    { seq: 2, etaMinutes: 4 },
  ]);
}

async function clockIn({ api }: Scenario) {
  const selfie = await expectIdempotentWrite(
    (body) => api.uploadMedia({ body, ...MULTIPART_OPTIONS }),
    { id: randomUUID(), file: new File([PHOTO], "selfie.png") },
    { file: new File([PHOTO, "other"], "selfie.png") },
  );
  const input = {
    id: randomUUID(),
    type: "clock_in" as const,
    at: buildTimestamp("09:11"),
    ...INSIDE_ZONE,
    accuracyM: 10,
    selfieUrl: selfie.url,
  };
  const sendEvent = (body: typeof input) => api.createAttendanceEvent({ body });
  await expectError(sendEvent({ ...input, accuracyM: 101 }), 422, "invalid_input");

  const event = await expectIdempotentWrite(sendEvent, input, { accuracyM: 11 });

  expect(event).toMatchObject({ late: true, inZone: true, syncedLate: true, clockSkewed: false });
  await expectError(sendEvent({ ...input, id: randomUUID() }), 409, "already_clocked_in");
}

async function checkIn({ api, store, visitId }: Scenario) {
  const input = {
    id: visitId,
    storeId: store.id,
    checkInAt: buildTimestamp("09:30"),
    checkInLat: store.lat,
    checkInLng: store.lng,
  };
  const sendVisit = (body: typeof input) => api.createVisit({ body });
  await expectError(sendVisit({ ...input, checkInLat: 19.45 }), 422, "far_reason_required");

  const visit = await expectIdempotentWrite(sendVisit, input, { checkInLat: 19.4401 });

  expect(visit).toMatchObject({ status: "in_progress", planned: true, distanceM: 0, date: TODAY });
  const body = { checkOutAt: buildTimestamp("09:31") };
  await expectError(
    api.checkOutVisit({ path: { id: visitId }, body }),
    422,
    "required_form_missing",
  );
}

async function saveAnswers({ api, form, survey, visitId }: Scenario) {
  const submission = { visitId, createdAt: buildTimestamp("09:40") };
  const values = { facings: 0 };
  const input = { ...submission, id: randomUUID(), formId: form.id, formVersion: 1, values };
  const sendCapture = (body: typeof input) => api.createCapture({ body });
  await expectError(sendCapture({ ...input, visitId: randomUUID() }), 404, "not_found");

  await expectIdempotentWrite(sendCapture, input, { values: { facings: 1 } });
  const laterSave = {
    id: randomUUID(),
    createdAt: buildTimestamp("09:45"),
    values: { facings: 6 },
  };
  await sendCapture({ ...input, ...laterSave });
  await expectIdempotentWrite(
    (body) => api.createResponse({ body: { ...submission, ...body } }),
    { id: randomUUID(), surveyId: survey.id, surveyVersion: 1, answers: { satisfied: true } },
    { answers: { satisfied: false } },
  );

  expect((await api.listCaptures()).data.items).toMatchObject([{ values: { facings: 6 } }]);
}

async function checkOut({ api, visitId }: Scenario) {
  const path = { id: visitId };
  const body = { checkOutAt: buildTimestamp("09:50") };

  const { data } = await api.checkOutVisit({ path, body });

  expect(data).toMatchObject({ status: "completed", captureCount: 1, responseCount: 1 });
  expect(await api.checkOutVisit({ path, body })).toMatchObject({ status: 200, data });
  const cancellation = { cancelledAt: buildTimestamp("09:55"), reason: "Entry refused" };
  await expectError(api.cancelVisit({ path, body: cancellation }), 409, "visit_closed");
}

async function skipStop({ api, closedStore, visitId }: Scenario) {
  await expectIdempotentWrite(
    (body) => api.createRouteSkip({ body }),
    { id: randomUUID(), date: TODAY, storeId: closedStore.id, reason: "Store closed" },
    { reason: "Entry refused" },
  );

  expect((await api.listRouteStops()).data.items).toMatchObject([
    { seq: 1, status: "visited", visitId },
    { seq: 2, status: "skipped", skipReason: "Store closed" },
  ]);
}

async function leaveZone({ api, supervisorApi }: Scenario) {
  const pings = ["08:00", "10:20", "10:25"].map((time) => ({
    ...OUTSIDE_ZONE,
    accuracyM: 10,
    at: buildTimestamp(time),
  }));
  const expectedCounts = { storedCount: 2, discardedCount: 1 };

  expect((await api.uploadPings({ body: { pings } })).data).toEqual(expectedCounts);
  expect((await api.uploadPings({ body: { pings } })).data).toEqual(expectedCounts);

  expect((await api.listPings()).data.items).toHaveLength(2);
  expect((await supervisorApi.countOpenBreaches()).data).toEqual({ openCount: 1 });
  expect((await supervisorApi.listTeamMembers()).data.items).toMatchObject([
    { name: "Lucía Ríos", dutyState: "on_duty", inZone: false, visitedCount: 1, totalCount: 2 },
  ]);
}

async function clockOut({ api, supervisorApi }: Scenario) {
  const body = { id: randomUUID(), type: "clock_out" as const, at: buildTimestamp("17:41") };

  expect((await api.createAttendanceEvent({ body })).data).toMatchObject({ inZone: null });

  expect((await supervisorApi.listBreaches()).data.items).toMatchObject([
    { state: "closed", durationSeconds: 26_460 },
  ]);
}

async function readReports({ supervisorApi, form }: Scenario) {
  const attendance = await supervisorApi.getAttendanceReport({ query: DATE_RANGE });
  const visits = await supervisorApi.getVisitReport({ query: DATE_RANGE });
  const answers = await supervisorApi.getAnswerReport({
    query: { ...DATE_RANGE, formId: form.id },
  });

  expect(attendance.data.items).toMatchObject([{ workedHours: 8.5, positionMissing: true }]);
  expect(visits.data).toMatchObject({ coveragePercent: 50, visitedCount: 1, unvisitedCount: 1 });
  expect(answers.data.fields).toMatchObject([{ answerCount: 1, number: { mean: 6 } }]);
}

async function checkScoping({ colleagueApi, visitId, store }: Scenario) {
  expect((await colleagueApi.listAttendanceEvents()).data.items).toEqual([]);
  await expectError(colleagueApi.getVisit({ path: { id: visitId } }), 404, "not_found");
  await expectError(colleagueApi.deactivateStore({ path: { id: store.id } }), 403, "forbidden");
}

async function signOut({ api }: Scenario) {
  await api.signOut();

  await expectError(api.getCurrentUser(), 401, "invalid_token");
}

const STEPS = [
  downloadRoute,
  clockIn,
  checkIn,
  saveAnswers,
  checkOut,
  skipStop,
  leaveZone,
  clockOut,
  readReports,
  checkScoping,
  signOut,
];

async function runScenario(organisation: TestOrganisation, openApi: OpenApi) {
  const scenario = await createScenario(organisation, openApi);
  for (const runStep of STEPS) await test.step(runStep.name, () => runStep(scenario));
}

test.beforeEach(({ clock }) => clock.setTime(UPLOAD_TIME));

test("the real server follows the contract for a worker's day", async ({
  organisation,
  openApi,
}) => {
  await runScenario(organisation, openApi);
});

test("the fake server follows the contract for a worker's day", async ({ clock }) => {
  const fakeServer = createFakeServer({
    organisation: ORGANISATION,
    users: [ADMIN],
    password: PASSWORD,
  });
  fakeServer.state.clockOffsetMs = clock.getEpochMs() - Date.now();
  const httpServer = serve({
    fetch: fakeServer.app.fetch,
    hostname: "127.0.0.1",
    port: 0,
    overrideGlobalObjects: false,
  });
  await once(httpServer, "listening");
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const openApi: OpenApi = (user) => createUserApi(url, clock, user.email);

  try {
    await runScenario(new TestOrganisation(await openApi(ADMIN), ADMIN), openApi);
  } finally {
    httpServer.close();
  }
});
