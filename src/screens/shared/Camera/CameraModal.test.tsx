import { act, screen } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderComponent } from "@test/renderComponent";
import { createTestServer } from "@test/testServer";

import { CameraModal } from "./CameraModal";

async function renderCamera(configureDevice = (_device) => {}, props = {}) {
  const device = createFakeDevice(createTestServer());
  configureDevice(device);
  const handlers = { onCapture: jest.fn(), onClose: jest.fn() };
  await renderComponent(<CameraModal title="Shelf" {...handlers} {...props} />, { device });
  return { device, ...handlers };
}

test("an accepted photo is handed back and closes the camera", async () => {
  const { onCapture, onClose } = await renderCamera();

  await pressButton("Take photo");
  await pressButton("Use photo");

  expect(onCapture).toHaveBeenCalledWith({ uri: expect.any(String), width: 3000, height: 4000 });
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Retake returns to the viewfinder with the same settings", async () => {
  const { onCapture } = await renderCamera();
  await pressButton("Turn flash on");
  await pressButton("Switch camera");

  await pressButton("Take photo");
  await pressButton("Retake");

  expect(screen.getByTestId("viewfinder").props).toMatchObject({
    facing: "front",
    flashEnabled: true,
  });
  expect(onCapture).not.toHaveBeenCalled();
});

test("a selfie starts on the front camera", async () => {
  await renderCamera(undefined, { initialFacing: "front" });

  expect(screen.getByTestId("viewfinder")).toHaveProp("facing", "front");
});

test("the shutter is disabled until the camera is ready", async () => {
  await renderCamera((device) => (device.camera.Viewfinder = jest.fn(() => null)));

  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
});

test("the first use asks for permission and then shows the viewfinder", async () => {
  const { device } = await renderCamera(({ phone }) => (phone.permissions.camera = "undetermined"));

  expect(device.camera.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("a dismissed prompt is not repeated until the user asks", async () => {
  const { device } = await renderCamera(({ phone, camera }) => {
    phone.permissions.camera = "undetermined";
    camera.requestPermission.mockResolvedValue(undefined);
  });

  expect(device.camera.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByRole("button", { name: "Allow camera" })).toBeVisible();
});

test("a denied permission offers the system settings", async () => {
  const { device } = await renderCamera(({ phone }) => (phone.permissions.camera = "denied"));

  await pressButton("Open settings");

  expect(screen.getByText("Camera access needed")).toBeVisible();
  expect(device.system.openSettings).toHaveBeenCalledTimes(1);
});

test("a permission granted in the settings starts the camera on return", async () => {
  const { device } = await renderCamera(({ phone }) => (phone.permissions.camera = "denied"));

  act(() => device.setForeground(false));
  device.phone.permissions.camera = "granted";
  act(() => device.setForeground(true));
  await flushPendingWork();

  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("a camera that failed to start can be retried", async () => {
  const { device } = await renderCamera(({ phone }) => (phone.cameraAvailable = false));
  expect(screen.getByText("The camera did not start")).toBeVisible();

  device.phone.cameraAvailable = true;
  await pressButton("Retry");

  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("a photo that cannot be stored stays in review with an error", async () => {
  const onCapture = jest.fn().mockRejectedValue(new Error("No space left on device"));
  const { onClose } = await renderCamera(undefined, { onCapture });

  await pressButton("Take photo");
  await pressButton("Use photo");

  expect(screen.getByText("Not saved")).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});
