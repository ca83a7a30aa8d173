import { Camera, CameraView } from "expo-camera";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { CameraService, ViewfinderProps } from "../camera";
import { toPermissionStatus } from "./permissions";

/** High, because the photo is compressed again when it is resized. */
const CAPTURE_QUALITY = 0.9;
const FLASH_MODE_BY_FACING = { back: "on", front: "screen" } as const;

function Viewfinder({ ref, facing, flashEnabled, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({ quality: CAPTURE_QUALITY });
      if (!photo) throw new Error("Cannot take a photo: the camera is not mounted");
      return { uri: photo.uri, width: photo.width, height: photo.height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={flashEnabled ? FLASH_MODE_BY_FACING[facing] : "off"}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const cameraService: CameraService = {
  Viewfinder,

  async getPermission() {
    return toPermissionStatus(await Camera.getCameraPermissionsAsync());
  },

  async requestPermission() {
    await Camera.requestCameraPermissionsAsync();
  },
};
