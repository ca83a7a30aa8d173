import type { CancellationInput, CheckOutInput, Visit, VisitInput } from "@/api/generated";
import { toTimestamp } from "@/lib/dates";

import { sortItems } from "../collections";
import { type ApiContext, createRouter } from "../context";
import { paginateItems } from "../pagination";
import { assessUploadTiming, createRecordOnce } from "../records";
import { filterByQuery, filterRecords, getVisibleRecord } from "../scoping";
import { getCurrentDate } from "../state";
import { getTeamMember, publishEvent } from "../team";
import {
  buildVisit,
  getOwnVisit,
  getVisitDetail,
  requireCapturedForms,
  requireOpenVisit,
} from "../visits";

function listVisitsInOrder(context: ApiContext): Visit[] {
  return sortItems(filterRecords(context, context.var.state.visits), (visit) => visit.checkInAt);
}

function publishVisit(context: ApiContext, { id, userId, date }: Visit): void {
  const { state, caller } = context.var;
  const member = getTeamMember(state, caller);
  publishEvent(state, { type: "visit", userId, date, visitId: id, member });
}

export const visitRouter = createRouter();

visitRouter.get("/", (context) => {
  const visits = filterByQuery(context, listVisitsInOrder(context), ["storeId", "status"]);
  return context.json(paginateItems(context, visits));
});

visitRouter.get("/previous", (context) => {
  const { state, caller } = context.var;
  const today = getCurrentDate(state);
  const visits = listVisitsInOrder(context).filter(
    ({ userId, date, status }) => userId === caller.id && date < today && status === "completed",
  );
  const latestVisitByStoreId = new Map(visits.map((visit) => [visit.storeId, visit]));
  return context.json(paginateItems(context, [...latestVisitByStoreId.values()]));
});

visitRouter.get("/:id", (context) => {
  const { state } = context.var;
  const visit = getVisibleRecord(context, state.visits, context.req.param("id"));
  return context.json(getVisitDetail(state, visit));
});

visitRouter.post("/", async (context) => {
  const { state, caller } = context.var;
  const input = await context.req.json<VisitInput>();
  const { record, status } = createRecordOnce(context, state.visits, input, () =>
    buildVisit(state, caller, input, assessUploadTiming(context, input.checkInAt)),
  );
  if (status === 201) publishVisit(context, record);
  return context.json(record, status);
});

visitRouter.post("/:id/check-out", async (context) => {
  const input = await context.req.json<CheckOutInput>();
  const checkOutAt = toTimestamp(input.checkOutAt);
  const visit = getOwnVisit(context, context.req.param("id"));
  if (visit.checkOutAt !== checkOutAt) {
    requireOpenVisit(visit);
    requireCapturedForms(context.var.state, visit);
    visit.status = "completed";
    visit.checkOutAt = checkOutAt;
    publishVisit(context, visit);
  }
  return context.json(visit);
});

visitRouter.post("/:id/cancel", async (context) => {
  const input = await context.req.json<CancellationInput>();
  const cancelledAt = toTimestamp(input.cancelledAt);
  const visit = getOwnVisit(context, context.req.param("id"));
  if (visit.cancelledAt !== cancelledAt || visit.cancelReason !== input.reason) {
    requireOpenVisit(visit);
    visit.status = "cancelled";
    visit.cancelledAt = cancelledAt;
    visit.cancelReason = input.reason;
    publishVisit(context, visit);
  }
  return context.json(visit);
});
