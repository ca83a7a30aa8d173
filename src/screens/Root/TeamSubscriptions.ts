import { useLiveUpdates } from "@/features/live/useLiveUpdates";
import { usePushNotifications } from "@/features/push/usePushNotifications";
import { openPersonDay } from "@/screens/shared/links";

/** Runs the live stream and push notifications for as long as it is mounted. */
export function TeamSubscriptions(): null {
  useLiveUpdates();
  usePushNotifications(openPersonDay);
  return null;
}
