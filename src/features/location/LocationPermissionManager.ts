import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand";

import type { Device } from "@/device/Device";
import type { LocationPermissions } from "@/device/location";
import { logError } from "@/lib/errorLog";

/** The last known location permissions, shared by the screens and by tracking. */
export class LocationPermissionManager {
  readonly state = createStore<{ permissions: LocationPermissions | null }>(() => ({
    permissions: null,
  }));

  constructor(private readonly device: Pick<Device, "location" | "push">) {}

  /** The system sends no event for a change. Listeners of `state` are notified only of one. */
  async refreshPermissions(): Promise<LocationPermissions> {
    const permissions = await this.device.location.getPermissions();
    this.state.setState(replaceEqualDeep(this.state.getState(), { permissions }), true);
    return permissions;
  }

  /**
   * Shows the system's prompts in the order that both platforms require. The app stores allow this
   * only after the user has accepted the disclosure screen.
   */
  async requestPermissions(): Promise<LocationPermissions> {
    const { location, push } = this.device;
    await location.requestForegroundPermission();
    if ((await this.refreshPermissions()).foreground === "granted") {
      await location.requestBackgroundPermission().catch(logError);
      // Without it, Android 13 and later hide the notification that says tracking is on.
      await push.requestPermission().catch(logError);
    }
    return this.refreshPermissions();
  }
}
