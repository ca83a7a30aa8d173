import type { ComponentType, Ref } from "react";

import type { LocalImage, PermissionStatus } from "./types";

export type CameraFacing = "front" | "back";

export interface ViewfinderHandle {
  /** Call only after `onReady`. The image is a temporary file. */
  takePhoto(): Promise<LocalImage>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: CameraFacing;
  flashEnabled: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface ImageService {
  /**
   * Returns an upright JPEG in a temporary file. A smaller image is never enlarged. A `.png` source
   * may stay a PNG, to keep its transparency.
   */
  resizeImage(image: LocalImage, maxLongSidePx: number): Promise<LocalImage>;
  /** Removes the remote images that `expo-image` has cached. */
  clearCache(): Promise<void>;
}
