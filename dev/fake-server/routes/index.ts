import type { Health } from "@/api/generated";

import { requireToken } from "../authorization";
import { createRouter, type Router } from "../context";
import { ApiError } from "../errors";
import type { State } from "../state";
import { answerReportRouter } from "./answerReport";
import { attendanceRouter } from "./attendance";
import { attendanceReportRouter } from "./attendanceReport";
import { authRouter } from "./auth";
import { formRouter, surveyRouter } from "./forms";
import { geocodeRouter } from "./geocode";
import { liveRouter } from "./live";
import { mediaRouter } from "./media";
import { organisationRouter } from "./organisation";
import { passwordRouter } from "./passwords";
import { pingRouter } from "./pings";
import { productRouter } from "./products";
import { routeRouter } from "./route";
import { scheduleRouter } from "./schedules";
import { storeRouter } from "./stores";
import { submissionRouter } from "./submissions";
import { userRouter } from "./users";
import { visitReportRouter } from "./visitReport";
import { visitRouter } from "./visits";
import { zoneRouter } from "./zones";

const UNIMPLEMENTED_PATHS = ["/imports/*", "/exports/*", "/route/optimize"];

export function createApiRouter(state: State): Router {
  const router = createRouter();
  router.use((context, next) => {
    context.set("state", state);
    return next();
  });
  router.on("GET", ["/health", "/health/ready"], (context) =>
    context.json({ status: "ok" } satisfies Health),
  );
  router.route("/auth", authRouter);
  router.route("/auth", passwordRouter);

  router.use(requireToken("access"));
  router.route("/organisation", organisationRouter);
  router.route("/users", userRouter);
  router.route("/zones", zoneRouter);
  router.route("/stores", storeRouter);
  router.route("/products", productRouter);
  router.route("/forms", formRouter);
  router.route("/surveys", surveyRouter);
  router.route("/schedules", scheduleRouter);
  router.route("/route", routeRouter);
  router.route("/attendance", attendanceRouter);
  router.route("/visits", visitRouter);
  router.route("/media", mediaRouter);
  router.route("/pings", pingRouter);
  router.route("/geocode", geocodeRouter);
  router.route("/reports/attendance", attendanceReportRouter);
  router.route("/reports/visits", visitReportRouter);
  router.route("/reports/answers", answerReportRouter);
  router.route("/", submissionRouter);
  router.route("/", liveRouter);
  router.on(["GET", "POST"], UNIMPLEMENTED_PATHS, ({ req }) => {
    throw new ApiError(501, "service_unavailable", `${req.path} needs the real server`);
  });

  router.notFound(({ req }) => new ApiError(404, "not_found", `No route ${req.path}`).toResponse());
  router.onError((error) => {
    if (error instanceof ApiError) return error.toResponse();
    console.error(error);
    return new ApiError(500, "internal_error", error.message).toResponse();
  });
  return router;
}
