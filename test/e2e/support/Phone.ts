import type { FileChooser, Locator, Page } from "@playwright/test";

import type { PermissionStatus } from "@/device/types";
import type { Position } from "@/lib/geometry";
import type { PreviewControls } from "@dev/preview/controls";
import type { DeviceState, PermissionName } from "@dev/preview/device/deviceState";

import { PASSWORD } from "./defaults";
import { PhoneNetwork } from "./PhoneNetwork";
import { SystemDialog } from "./SystemDialog";

/** One simulated phone. Tests use the app through `page`, and everything else through this class. */
export class Phone {
  readonly dialog: SystemDialog;
  readonly network: PhoneNetwork;

  constructor(
    readonly page: Page,
    apiBaseUrl: string,
  ) {
    this.dialog = new SystemDialog(page);
    this.network = new PhoneNetwork(page, apiBaseUrl);
  }

  /** Kills the app and starts it on its first screen. Storage, files and device state remain. */
  async restartApp() {
    await this.page.goto("/");
    await this.waitForStartScreen();
  }

  /** Waits until the root path has redirected to the first screen of the user's role. */
  waitForStartScreen() {
    return this.page.waitForURL(({ pathname }) => pathname !== "/");
  }

  /** Signs in without typing. */
  async signIn({ email }: { email: string }) {
    const credentials = { email, password: PASSWORD };
    await this.page.evaluate((value) => window.previewControls.signIn(value), credentials);
    await this.page.waitForURL(({ pathname }) => pathname !== "/sign-in");
  }

  /** Navigates inside the running app, as a link would. */
  openPath(path: string) {
    return this.page.evaluate((value) => window.previewControls.openPath(value), path);
  }

  openTab(name: string) {
    return this.page.getByRole("tab", { name }).click();
  }

  pressBackButton() {
    return this.page.evaluate(() => window.previewControls.pressBackButton());
  }

  tapNotification(data: Parameters<PreviewControls["tapNotification"]>[0]) {
    return this.page.evaluate((value) => window.previewControls.tapNotification(value), data);
  }

  /** Presses `button` and answers the image or document picker that it opens. */
  async pickFile(button: Locator, file: Parameters<FileChooser["setFiles"]>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), button.click()]);
    await chooser.setFiles(file);
  }

  getDeviceState() {
    return this.page.evaluate(() => window.previewControls.getDeviceState());
  }

  setDeviceState(changes: Partial<DeviceState>) {
    return this.page.evaluate((value) => window.previewControls.setDeviceState(value), changes);
  }

  setPosition({ lat, lng }: Position) {
    return this.setDeviceState({ position: { lat, lng } });
  }

  setAccuracy(accuracyM: number | null) {
    return this.setDeviceState({ accuracyM });
  }

  setAirplaneMode(airplaneMode: boolean) {
    return this.setDeviceState({ airplaneMode });
  }

  setPermission(name: PermissionName, status: PermissionStatus) {
    return this.setDeviceState({ [`${name}Permission`]: status });
  }
}
