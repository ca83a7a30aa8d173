import { router } from "expo-router";

import type { CalendarDate } from "@/lib/dates";

/** Without `date`, the screen shows today. */
export function openPersonDay(userId: string, date?: CalendarDate): void {
  router.navigate({ pathname: "/person/[userId]", params: { userId, date } });
}

export function openCorrection(userId: string, date: CalendarDate): void {
  router.navigate({ pathname: "/person/[userId]/correction", params: { userId, date } });
}

export function openVisitDetail(visitId: string): void {
  router.navigate({ pathname: "/visit/[visitId]", params: { visitId } });
}

export function openStoreVisit(storeId: string): void {
  router.navigate(`/store/${storeId}/visit`);
}

export function openUnsentRecords(): void {
  router.navigate("/unsent-records");
}

export function openAttendance(): void {
  router.navigate("/attendance");
}
