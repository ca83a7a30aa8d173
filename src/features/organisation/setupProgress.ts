import type { OrganisationSummary } from "@/api/generated";

export const SETUP_STEPS = ["zones", "stores", "users", "schedules"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface SetupProgress {
  completedCount: number;
  nextStep: SetupStep;
}

/** Returns null once a route is scheduled, because a team can work without zones. */
export function getSetupProgress(summary: OrganisationSummary): SetupProgress | null {
  const counts: Record<SetupStep, number> = {
    zones: summary.zoneCount,
    stores: summary.storeCount,
    users: summary.workerCount,
    schedules: summary.scheduleCount,
  };
  const pendingSteps = SETUP_STEPS.filter((step) => counts[step] === 0);
  const [nextStep] = pendingSteps;
  if (!nextStep || summary.scheduleCount > 0) return null;
  return { completedCount: SETUP_STEPS.length - pendingSteps.length, nextStep };
}
