import CameraOff from "lucide-react-native/icons/camera-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Layout";
import { Touchable } from "@/components/Touchable";
import type { ViewfinderHandle, ViewfinderProps } from "@/device/camera";
import { useDevice } from "@/device/Device";
import type { LocalImage } from "@/device/types";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { ErrorBanner } from "../ErrorBanner";
import { CameraLayout } from "./CameraLayout";

export type CameraSettings = Pick<ViewfinderProps, "facing" | "flashEnabled">;

interface Props {
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onPhoto: (image: LocalImage) => void;
}

export function ViewfinderPanel({ settings, onSettingsChange, onPhoto }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { camera, system } = useDevice();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "failed">("starting");
  const { facing, flashEnabled } = settings;

  const takePhoto = useAsyncAction(async () => {
    system.playHaptic("selection");
    if (viewfinderRef.current) onPhoto(await viewfinderRef.current.takePhoto());
  });
  const shutterDisabled = status !== "ready" || takePhoto.pending;

  function switchCamera(): void {
    setStatus("starting");
    onSettingsChange({ flashEnabled, facing: facing === "back" ? "front" : "back" });
  }

  const picture =
    status === "failed" ? (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t("camera.unavailable.title")}
        message={t("camera.unavailable.message")}
        action={{ label: t("common.retry"), onPress: () => setStatus("starting") }}
      />
    ) : (
      <camera.Viewfinder
        // Only a newly mounted camera is certain to report that it is ready.
        key={facing}
        ref={viewfinderRef}
        onReady={() => setStatus("ready")}
        onError={() => setStatus("failed")}
        {...settings}
      />
    );

  return (
    <CameraLayout picture={picture}>
      <ErrorBanner error={takePhoto.error} title={t("camera.captureFailed")} />
      <Row justify="space-around">
        <IconButton
          floating
          icon={flashEnabled ? Zap : ZapOff}
          color={flashEnabled ? "warning" : "text"}
          accessibilityLabel={t(flashEnabled ? "camera.disableFlash" : "camera.enableFlash")}
          onPress={() => onSettingsChange({ facing, flashEnabled: !flashEnabled })}
        />
        <Touchable
          aria-label={t("camera.shutter")}
          disabled={shutterDisabled}
          onPress={() => takePhoto.run()}
          style={[styles.shutter, shutterDisabled && styles.disabled]}
        >
          <View style={styles.shutterCore} />
        </Touchable>
        <IconButton
          floating
          icon={SwitchCamera}
          accessibilityLabel={t("camera.switchCamera")}
          disabled={takePhoto.pending}
          onPress={switchCamera}
        />
      </Row>
    </CameraLayout>
  );
}

const useStyles = createStyleHook((colors) => ({
  shutter: {
    padding: SPACING.xs,
    borderWidth: 3,
    borderColor: colors.onInverse,
    borderRadius: RADIUS.pill,
  },
  shutterCore: {
    width: 60,
    height: 60,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onInverse,
  },
  disabled: { opacity: 0.35 },
}));
