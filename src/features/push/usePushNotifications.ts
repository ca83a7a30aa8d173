import { usePathname } from "expo-router";
import { useEffect } from "react";

import { useSession } from "@/features/session/useSession";
import type { CalendarDate } from "@/lib/dates";

/** Keeps this phone registered for geofence alerts, and reports taps on them. Mount it once. */
export function usePushNotifications(onTap: (userId: string, date: CalendarDate) => void): void {
  const { device, push } = useSession();
  // On a cold start, the redirect from the root path would replace the screen that a tap opens.
  const redirected = usePathname() !== "/";

  useEffect(() => push.start(), [push]);

  useEffect(() => {
    if (!redirected) return;
    return device.push.subscribeToNotificationTaps(({ userId, date }) => {
      if (typeof userId === "string" && typeof date === "string") onTap(userId, date);
    });
  }, [device, redirected, onTap]);
}
