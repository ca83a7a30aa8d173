import type { TrackingMode } from "@/api/generated";
import type { Device } from "@/device/Device";
import type { LocationFix } from "@/device/location";
import type { Unsubscribe } from "@/device/types";
import type { PreferenceManager } from "@/features/preferences/PreferenceManager";

/** Runs the source of fixes that a tracking mode needs: the background task or a watch. */
export class LocationUpdates {
  private unsubscribeWatch: Unsubscribe | null = null;

  constructor(
    private readonly device: Pick<Device, "location" | "system">,
    private readonly preferenceManager: PreferenceManager,
    private readonly onForegroundFix: (fix: LocationFix) => void,
  ) {}

  /**
   * Neither source can start from the background, so call it again on entering the foreground.
   * `stopped` leaves the background task registered, so that it resumes when location is switched on.
   */
  async applyMode(mode: TrackingMode): Promise<void> {
    const { location, system } = this.device;
    this.stopWatch();
    if (mode === "foreground") await location.stopBackgroundUpdates();
    if (!system.isInForeground()) return;

    if (mode === "foreground") {
      this.unsubscribeWatch = await location.watchFixes(this.onForegroundFix);
    } else if (mode === "background") {
      const { t } = this.preferenceManager.createTranslator();
      await location.startBackgroundUpdates({
        title: t("tracking.notification.title"),
        body: t("tracking.notification.body"),
      });
    }
  }

  stopUpdates(): Promise<void> {
    this.stopWatch();
    return this.device.location.stopBackgroundUpdates();
  }

  private stopWatch(): void {
    this.unsubscribeWatch?.();
    this.unsubscribeWatch = null;
  }
}
