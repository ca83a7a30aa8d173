import type { Role } from "@/api/generated";

export type Audience = Role | "anonymous";

/** Who may open each file of `app/`. A test fails when a file is missing from this table. */
export const SCREEN_ACCESS: { audiences: Audience[]; screenNames: string[] }[] = [
  {
    audiences: ["anonymous", "worker", "supervisor", "admin"],
    screenNames: ["index", "+not-found", "privacy"],
  },
  {
    audiences: ["anonymous"],
    screenNames: ["sign-in", "forgot-password", "set-password"],
  },
  {
    audiences: ["worker", "supervisor", "admin"],
    screenNames: ["(tabs)", "change-password", "visit/[visitId]/index"],
  },
  {
    audiences: ["worker"],
    screenNames: [
      "attendance",
      "location-disclosure",
      "my-hours",
      "store/[storeId]/index",
      "store/[storeId]/visit",
      "unsent-records",
      "visit/[visitId]/form/[formId]",
      "visit/[visitId]/survey/[surveyId]",
    ],
  },
  {
    audiences: ["supervisor", "admin"],
    screenNames: [
      "person/[userId]/index",
      "person/[userId]/correction",
      "report/answers",
      "report/coverage",
      "report/export",
      "report/hours",
      "report/visits",
    ],
  },
  {
    audiences: ["admin"],
    screenNames: [
      "admin/organisation",
      "admin/users/index",
      "admin/users/[id]",
      "admin/zones/index",
      "admin/zones/[id]",
      "admin/stores/index",
      "admin/stores/[id]",
      "admin/products/index",
      "admin/products/[id]",
      "admin/forms/index",
      "admin/forms/[id]",
      "admin/surveys/index",
      "admin/surveys/[id]",
      "admin/schedules/index",
      "admin/schedules/[id]",
      "admin/import",
    ],
  },
];
