import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { createStore, useStore } from "zustand";

import type { ViewfinderProps } from "@/device/camera";

import { drawPortrait } from "./drawPortrait";
import { drawShelves } from "./drawShelves";
import { PHOTO_SIZE } from "./photoSize";
import { encodeImage } from "../device/images";
import { getPermission } from "../device/permissions";

const CANVAS_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
} as const;

/** Seeds the scene, so that each photo shows different shelves. */
const photoCountState = createStore<number>(() => 0);

export function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const photoCount = useStore(photoCountState);

  useEffect(() => {
    const context = canvasRef.current?.getContext("2d");
    if (!context) return;
    if (facing === "front") drawPortrait(context);
    else drawShelves(context, photoCount);
  }, [facing, photoCount]);

  const reportStatus = useEffectEvent(() => {
    if (getPermission("camera") === "granted") onReady();
    else onError();
  });
  useEffect(() => reportStatus(), [facing]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!canvasRef.current) throw new Error("takePhoto was called on an unmounted viewfinder");
      const photo = await encodeImage(canvasRef.current, PHOTO_SIZE, "image/jpeg");
      photoCountState.setState((count) => count + 1);
      return photo;
    },
  }));

  return <canvas ref={canvasRef} {...PHOTO_SIZE} style={CANVAS_STYLE} />;
}
