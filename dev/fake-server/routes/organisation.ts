import type { OrganisationPatch, OrganisationSummary, TimezoneList } from "@/api/generated";

import { requireRole } from "../authorization";
import { createRouter } from "../context";
import { getCurrentDate } from "../state";

const TIMEZONE_LIST: TimezoneList = {
  timezones: [
    {
      name: "America/Mexico_City",
      label: "Mexico City, Mexico",
      utcOffset: "-06:00",
      lat: 19.4,
      lng: -99.15,
    },
    {
      name: "America/Bogota",
      label: "Bogotá, Colombia",
      utcOffset: "-05:00",
      lat: 4.6,
      lng: -74.08,
    },
    {
      name: "America/Sao_Paulo",
      label: "São Paulo, Brazil",
      utcOffset: "-03:00",
      lat: -23.53,
      lng: -46.62,
    },
  ],
};

function countActiveRows(rows: { active: boolean }[]): number {
  return rows.filter((row) => row.active).length;
}

export const organisationRouter = createRouter();

organisationRouter.get("/", (context) => context.json(context.var.state.organisation));

organisationRouter.patch("/", requireRole("admin"), async (context) => {
  const patch = await context.req.json<OrganisationPatch>();
  return context.json(Object.assign(context.var.state.organisation, patch));
});

organisationRouter.get("/summary", requireRole("admin"), (context) => {
  const { state } = context.var;
  const today = getCurrentDate(state);
  return context.json({
    userCount: countActiveRows(state.users),
    workerCount: countActiveRows(state.users.filter((user) => user.role === "worker")),
    zoneCount: countActiveRows(state.zones),
    storeCount: countActiveRows(state.stores),
    productCount: countActiveRows(state.products),
    formCount: countActiveRows(state.forms),
    surveyCount: countActiveRows(state.surveys),
    scheduleCount: state.schedules.filter(({ validTo }) => (validTo ?? today) >= today).length,
    geocodingAvailable: true,
  } satisfies OrganisationSummary);
});

organisationRouter.get("/timezones", requireRole("admin"), (context) =>
  context.json(TIMEZONE_LIST),
);
