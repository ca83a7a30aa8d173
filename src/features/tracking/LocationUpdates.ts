import type { TrackingMode } from "@/api/generated";
import type { Device } from "@/device/Device";
import type { LocationFix } from "@/device/location";
import type { Unsubscribe } from "@/device/types";
import type { PreferenceManager } from "@/features/preferences/PreferenceManager";
import { logError } from "@/lib/errorLog";

/** Runs the source of fixes that a tracking mode needs: the background task or a watch. */
export class LocationUpdates {
  private unsubscribeWatch: Unsubscribe | null = null;
  /** Initially `started`, because the background task outlives the process that started it. */
  private status: "started" | "failed" | "stopped" = "started";

  constructor(
    private readonly device: Pick<Device, "location" | "system">,
    private readonly preferenceManager: PreferenceManager,
    private readonly onForegroundFix: (fix: LocationFix) => void,
  ) {}

  /**
   * Returns the mode that is in effect afterwards. Neither source can start from the background, so
   * call it again on entering the foreground.
   */
  async applyMode(mode: TrackingMode): Promise<TrackingMode> {
    this.stopWatch();
    // For `stopped`, the task stays registered so that it resumes when location is switched on.
    if (mode === "foreground") await this.device.location.stopBackgroundUpdates();
    if (this.device.system.isInForeground()) {
      try {
        await this.startSource(mode);
        this.status = "started";
      } catch (error) {
        logError(error);
        this.status = "failed";
      }
    }
    return this.status === "started" ? mode : "stopped";
  }

  /** Call when a fix arrives, which proves that a source runs although a restart may have failed. */
  markRunning(): void {
    this.status = "started";
  }

  async stopUpdates(): Promise<void> {
    if (this.status === "stopped") return;
    this.stopWatch();
    await this.device.location.stopBackgroundUpdates();
    this.status = "stopped";
  }

  private async startSource(mode: TrackingMode): Promise<void> {
    const { location } = this.device;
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

  private stopWatch(): void {
    this.unsubscribeWatch?.();
    this.unsubscribeWatch = null;
  }
}
