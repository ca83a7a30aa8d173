import type { Device } from "@/device/Device";
import type { PickedDocument } from "@/device/pickers";
import type { FakeServer } from "@dev/fake-server/FakeServer";
import { createTestServer } from "@test/testServer";

import { AppProcess } from "./AppProcess";
import { createCamera, createImageService } from "./camera";
import { createLocation } from "./location";
import { createMap } from "./map";
import { connectToServer, createNetwork } from "./network";
import { createPhone, createTemporaryFile, createTemporaryImage } from "./phone";
import { createPickers } from "./pickers";
import { createPush } from "./push";
import { createFileStorage, createKeyValueStorage, createSecureStorage } from "./storage";
import { createSystem } from "./system";

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/**
 * Returns a `Device` in memory, with controls. It starts online and in the foreground, at `IN`, with
 * every permission granted. Each asynchronous method is a Jest mock.
 */
export function createFakeDevice(server: FakeServer = createTestServer(), phone = createPhone()) {
  const appProcess = new AppProcess();
  const sendRequest = connectToServer(phone, server);
  const location = createLocation(phone, appProcess);
  const network = createNetwork(phone, appProcess, sendRequest);
  const push = createPush(phone, appProcess);
  const system = createSystem(phone, appProcess);

  const device = {
    camera: createCamera(phone, appProcess),
    files: createFileStorage(phone, appProcess, sendRequest),
    images: createImageService(phone, appProcess),
    keyValueStorage: createKeyValueStorage(phone, appProcess),
    location: location.service,
    map: createMap(),
    network: network.service,
    pickers: createPickers(phone, appProcess),
    push: push.service,
    secureStorage: createSecureStorage(phone, appProcess),
    system: system.service,
  } satisfies Device;

  return {
    ...device,
    ...location.controls,
    ...network.controls,
    ...push.controls,
    ...system.controls,
    phone,
    server,
    createImage: (width?: number, height?: number) => createTemporaryImage(phone, width, height),
    createSpreadsheet: (name: string, text: string): PickedDocument => ({
      uri: createTemporaryFile(phone, name, text),
      name,
      mimeType: "text/csv",
      sizeBytes: Buffer.byteLength(text),
    }),
    /** Kills the app's process, and returns the device of a new process on the same phone. */
    restart() {
      appProcess.kill();
      return createFakeDevice(server, phone);
    },
  };
}
