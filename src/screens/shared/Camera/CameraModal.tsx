import CameraOff from "lucide-react-native/icons/camera-off";
import { type ReactNode, useEffect, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { FullScreenModal } from "@/components/FullScreenModal";
import type { CameraFacing } from "@/device/camera";
import { useDevice } from "@/device/Device";
import type { LocalImage } from "@/device/types";
import { useCameraPermission } from "@/features/media/useCameraPermission";
import { useTranslation } from "@/locales/useTranslation";

import { PhotoReview } from "./PhotoReview";
import { type CameraSettings, ViewfinderPanel } from "./ViewfinderPanel";

interface Props {
  title: string;
  initialFacing?: CameraFacing;
  /** Receives a temporary file. The camera closes once it resolves, and shows a rejection. */
  onCapture: (image: LocalImage) => unknown;
  onClose: () => void;
}

/** Takes and reviews one photo. It is open for as long as it is mounted. */
export function CameraModal({ title, ...contentProps }: Props): ReactNode {
  return (
    <FullScreenModal title={title} onClose={contentProps.onClose}>
      <PermissionGate>
        <CameraContent {...contentProps} />
      </PermissionGate>
    </FullScreenModal>
  );
}

function PermissionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { status, requestPermission } = useCameraPermission();
  const [prompted, setPrompted] = useState(false);
  const promptDue = status === "undetermined" && !prompted;

  useEffect(() => {
    if (promptDue) void requestPermission().then(() => setPrompted(true));
  }, [promptDue, requestPermission]);

  if (status === "granted") return children;
  if (status === null || promptDue) return null;
  return (
    <EmptyState
      icon={CameraOff}
      title={t("camera.accessNeeded")}
      message={t("camera.accessMessage")}
      action={
        // After one refusal, Android can still show its prompt.
        status === "undetermined"
          ? { label: t("camera.allow"), onPress: requestPermission }
          : { label: t("common.openSettings"), onPress: system.openSettings }
      }
    />
  );
}

function CameraContent({
  initialFacing = "back",
  onCapture,
  onClose,
}: Omit<Props, "title">): ReactNode {
  const [image, setImage] = useState<LocalImage | null>(null);
  const [settings, setSettings] = useState<CameraSettings>({
    facing: initialFacing,
    flashEnabled: false,
  });

  if (!image) {
    return (
      <ViewfinderPanel settings={settings} onSettingsChange={setSettings} onPhoto={setImage} />
    );
  }
  return (
    <PhotoReview
      image={image}
      onRetake={() => setImage(null)}
      onAccept={async () => {
        await onCapture(image);
        onClose();
      }}
    />
  );
}
