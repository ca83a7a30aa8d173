import Camera from "lucide-react-native/icons/camera";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconTile, TILE_SIZE } from "@/components/IconTile";
import { Column, Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { CameraModal } from "@/screens/shared/Camera/CameraModal";
import { MediaImage } from "@/screens/shared/MediaImage";
import { PhotoViewer } from "@/screens/shared/PhotoViewer";

interface Props {
  selfieUrl: string | null;
  onChange: (selfieUrl: string | null) => void;
}

export function SelfieRow({ selfieUrl, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { photos } = useSession().storage;
  const [openModal, setOpenModal] = useState<"camera" | "viewer" | null>(null);
  const title = t("attendance.selfie.title");

  return (
    <>
      {selfieUrl ? (
        <Row gap="md">
          <Column fill>
            <ListRow
              leading={
                <MediaImage url={selfieUrl} accessibilityLabel={title} style={styles.thumbnail} />
              }
              title={t("attendance.selfie.added")}
              subtitle={t("attendance.selfie.viewHint")}
              onPress={() => setOpenModal("viewer")}
            />
          </Column>
          <Button
            compact
            variant="secondary"
            label={t("camera.retake")}
            accessibilityLabel={t("attendance.selfie.retake")}
            onPress={() => setOpenModal("camera")}
          />
        </Row>
      ) : (
        <ListRow
          leading={<IconTile icon={Camera} />}
          title={t("attendance.selfie.add")}
          subtitle={t("common.optional")}
          onPress={() => setOpenModal("camera")}
        />
      )}
      {openModal === "camera" && (
        <CameraModal
          title={title}
          initialFacing="front"
          onCapture={async (image) => onChange(await photos.storePhoto(image))}
          onClose={() => setOpenModal(null)}
        />
      )}
      {openModal === "viewer" && selfieUrl && (
        <PhotoViewer
          title={title}
          photoUrls={[selfieUrl]}
          onRemove={() => onChange(null)}
          onClose={() => setOpenModal(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: TILE_SIZE, height: TILE_SIZE } });
