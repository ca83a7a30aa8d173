import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef } from "react";

import type { ViewfinderHandle, ViewfinderProps } from "../camera";
import { cameraService } from "./camera";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}));

const { Viewfinder, getPermission } = cameraService;

function renderViewfinder(overrides: Partial<ViewfinderProps> = {}) {
  const takePictureAsync = jest.fn();
  const props = { ref: createRef<ViewfinderHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<Viewfinder facing="back" flashEnabled={false} {...props} {...overrides} />, {
    createNodeMock: () => ({ takePictureAsync }),
  });
  return { ...props, takePictureAsync, cameraView: screen.UNSAFE_getByType(CameraView) };
}

test("a permanently refused camera is denied", async () => {
  (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue({
    status: "denied",
    canAskAgain: false,
  });

  expect(await getPermission()).toBe("denied");
});

test("the viewfinder is ready only once the camera is", () => {
  const { cameraView, onReady } = renderViewfinder();
  expect(onReady).not.toHaveBeenCalled();

  fireEvent(cameraView, "cameraReady");

  expect(onReady).toHaveBeenCalledTimes(1);
});

test("a camera that cannot start reports an error", () => {
  const { cameraView, onError } = renderViewfinder();

  fireEvent(cameraView, "mountError", { message: "Camera in use" });

  expect(onError).toHaveBeenCalledTimes(1);
});

test("a photo is taken with the processing that makes it upright", async () => {
  const { ref, takePictureAsync } = renderViewfinder();
  takePictureAsync.mockResolvedValue({
    uri: "file:///1.jpg",
    width: 3000,
    height: 4000,
    format: "jpg",
  });

  expect(await ref.current?.takePhoto()).toEqual({
    uri: "file:///1.jpg",
    width: 3000,
    height: 4000,
  });
  expect(takePictureAsync).toHaveBeenCalledWith({ quality: 0.9 });
});

test("taking a photo rejects when the native view is gone", async () => {
  const { ref, takePictureAsync } = renderViewfinder();
  takePictureAsync.mockResolvedValue(undefined);

  await expect(ref.current?.takePhoto()).rejects.toThrow("not mounted");
});

test.each([
  ["back", false, "off"],
  ["back", true, "on"],
  ["front", true, "screen"],
] as const)(
  "the %s camera with flashEnabled %s uses flash mode %s",
  (facing, flashEnabled, mode) => {
    const { cameraView } = renderViewfinder({ facing, flashEnabled });

    expect(cameraView).toHaveProp("flash", mode);
  },
);
