import type { LocationPermissions } from "@/device/location";

export type LocationProblem = "undetermined" | "denied" | "servicesDisabled" | "approximate";

/** Returns the first thing that the user must change before an accurate fix is possible. */
export function findLocationProblem({
  foreground,
  servicesEnabled,
  precise,
}: LocationPermissions): LocationProblem | null {
  if (foreground !== "granted") return foreground;
  if (!servicesEnabled) return "servicesDisabled";
  return precise ? null : "approximate";
}

/** True also when the fixes are only approximate. */
export function canReceiveFixes(permissions: LocationPermissions | null): boolean {
  return permissions?.foreground === "granted" && permissions.servicesEnabled;
}
