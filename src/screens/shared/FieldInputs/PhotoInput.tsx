import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { Banner } from "@/components/Banner";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { LocalImage } from "@/device/types";
import { MAX_PHOTO_COUNT } from "@/features/answers/answerRules";
import type { AnswerInput } from "@/features/answers/draftValues";
import { useCameraPermission } from "@/features/media/useCameraPermission";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { CameraModal } from "../Camera/CameraModal";
import { MediaImage } from "../MediaImage";
import { PhotoViewer } from "../PhotoViewer";
import { useAnswerInput } from "./useAnswerInput";

export function PhotoInput({ input }: { input: AnswerInput }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { device, storage } = useSession();
  const cameraDenied = useCameraPermission().status === "denied";
  const { value, setValue } = useAnswerInput(input);
  const [cameraOpen, setCameraOpen] = useState(false);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photoUrls = Array.isArray(value) ? value : [];
  const canAddPhoto = !cameraDenied && photoUrls.length < MAX_PHOTO_COUNT;

  function openCamera(): void {
    Keyboard.dismiss();
    setCameraOpen(true);
  }

  async function addPhoto(image: LocalImage): Promise<void> {
    setValue([...photoUrls, await storage.photos.storePhoto(image)]);
  }

  return (
    <>
      <Row wrap gap="sm">
        {photoUrls.map((photoUrl, index) => {
          const label = t("camera.viewer.position", { number: index + 1, total: photoUrls.length });
          return (
            <Touchable key={photoUrl} aria-label={label} onPress={() => setViewedIndex(index)}>
              <MediaImage url={photoUrl} accessibilityLabel={label} style={styles.tile} />
            </Touchable>
          );
        })}
        {canAddPhoto && (
          <Touchable
            aria-label={t("answers.addPhoto")}
            onPress={openCamera}
            style={[styles.tile, styles.addTile]}
          >
            <Icon icon={Camera} size={22} color="accent" />
          </Touchable>
        )}
      </Row>
      {cameraDenied ? (
        <Banner
          tone="warning"
          icon={CameraOff}
          title={t("camera.accessNeeded")}
          message={t("camera.accessMessage")}
          action={{ label: t("common.openSettings"), onPress: device.system.openSettings }}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {t("answers.photoCount", { taken: photoUrls.length, max: MAX_PHOTO_COUNT })}
        </Text>
      )}
      {cameraOpen && (
        <CameraModal
          title={input.field.label}
          onCapture={addPhoto}
          onClose={() => setCameraOpen(false)}
        />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          title={input.field.label}
          photoUrls={photoUrls}
          initialIndex={viewedIndex}
          onRemove={(removedUrl) => setValue(photoUrls.filter((url) => url !== removedUrl))}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { width: 72, height: 72, borderRadius: RADIUS.tile },
  addTile: { alignItems: "center", backgroundColor: colors.accentSoft },
}));
