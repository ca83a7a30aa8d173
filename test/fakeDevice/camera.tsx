import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";

import type { CameraService, ImageService, ViewfinderProps } from "@/device/camera";
import type { LocalImage } from "@/device/types";

import type { AppProcess } from "./AppProcess";
import { createTemporaryImage, type Phone, promptForPermission, readFile } from "./phone";

export function createCamera(phone: Phone, appProcess: AppProcess) {
  function isReady() {
    return phone.cameraAvailable && phone.permissions.camera === "granted";
  }

  const takePhoto = appProcess.createNativeMethod(() => {
    if (!isReady()) throw new Error("The camera is not ready");
    return createTemporaryImage(phone);
  });

  function Viewfinder({ ref, onReady, onError, ...settings }: ViewfinderProps) {
    const reportStartup = useEffectEvent(() => (isReady() ? onReady() : onError()));
    useEffect(() => void reportStartup(), []);
    useImperativeHandle(ref, () => ({ takePhoto }));
    return <View testID="viewfinder" {...settings} />;
  }

  return {
    getPermission: appProcess.createNativeMethod(() => phone.permissions.camera),
    requestPermission: appProcess.createNativeMethod(() => promptForPermission(phone, "camera")),
    Viewfinder,
  } satisfies CameraService;
}

export function createImageService(phone: Phone, appProcess: AppProcess) {
  return {
    resizeImage: appProcess.createNativeMethod(
      ({ uri, width, height }: LocalImage, maxLongSidePx: number) => {
        readFile(phone, uri);
        const scale = Math.min(1, maxLongSidePx / Math.max(width, height));
        return createTemporaryImage(phone, Math.round(width * scale), Math.round(height * scale));
      },
    ),
    clearCache: appProcess.createNativeMethod(() => {}),
  } satisfies ImageService;
}
