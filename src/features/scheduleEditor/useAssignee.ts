import type { User, Zone } from "@/api/generated";
import { useItemsByIds } from "@/features/catalogue/useItemsByIds";
import { useActiveZones } from "@/features/zones/useActiveZones";

export interface Assignee {
  user: User | undefined;
  /** Absent also when the zone is deactivated, since it then raises no alerts. */
  zone: Zone | undefined;
  loadFailed: boolean;
}

/** Loads a schedule's person and their zone. `userId` may be empty. */
export function useAssignee(userId: string): Assignee {
  const userQuery = useItemsByIds("users", userId ? [userId] : []);
  const user = userQuery.data?.get(userId);
  const zone = useActiveZones().data?.find(({ id }) => id === user?.zoneId);
  return { user, zone, loadFailed: userQuery.isError };
}
