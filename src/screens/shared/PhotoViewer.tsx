import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { Button } from "@/components/Button";
import { FullScreenModal } from "@/components/FullScreenModal";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useConfirmation } from "@/components/useConfirmation";
import type { Size } from "@/lib/mapRegion";
import { useTranslation } from "@/locales/useTranslation";
import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";

import { MediaImage } from "./MediaImage";

interface Props {
  title: string;
  photoUrls: string[];
  initialIndex?: number;
  /** Offers Remove. Called once the user has confirmed, after which the viewer closes. */
  onRemove?: (photoUrl: string) => void;
  onClose: () => void;
}

/** Pages through photos and zooms into them. It is open for as long as it is mounted. */
export function PhotoViewer({
  title,
  photoUrls,
  initialIndex = 0,
  onRemove,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [size, setSize] = useState<Size | null>(null);

  function describePhoto(index: number): string {
    return t("camera.viewer.position", { number: index + 1, total: photoUrls.length });
  }

  function showPhoto(index: number): void {
    setActiveIndex(index);
    galleryRef.current?.setIndex(index);
  }

  async function removeActivePhoto(): Promise<void> {
    const photoUrl = photoUrls[activeIndex];
    const confirmed = await requestConfirmation({
      title: t("camera.viewer.removeTitle"),
      message: t("camera.viewer.removeMessage"),
      confirmLabel: t("camera.viewer.remove"),
      destructive: true,
    });
    if (!confirmed || !photoUrl) return;
    onRemove?.(photoUrl);
    onClose();
  }

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <Column
        fill
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size && (
          <Gallery
            ref={galleryRef}
            data={photoUrls}
            initialIndex={initialIndex}
            keyExtractor={(photoUrl) => photoUrl}
            gap={SPACING.lg}
            onIndexChange={setActiveIndex}
            renderItem={(photoUrl, index) => (
              <MediaImage
                url={photoUrl}
                size="full"
                contentFit="contain"
                accessibilityLabel={describePhoto(index)}
                style={[styles.photo, size]}
              />
            )}
          />
        )}
      </Column>
      <Column gap="sm" style={styles.controls}>
        {photoUrls.length > 1 && (
          <Row justify="space-between">
            <IconButton
              floating
              icon={ChevronLeft}
              accessibilityLabel={t("camera.viewer.previous")}
              disabled={activeIndex === 0}
              onPress={() => showPhoto(activeIndex - 1)}
            />
            <Text variant="label" tabular aria-live="polite">
              {describePhoto(activeIndex)}
            </Text>
            <IconButton
              floating
              icon={ChevronRight}
              accessibilityLabel={t("camera.viewer.next")}
              disabled={activeIndex === photoUrls.length - 1}
              onPress={() => showPhoto(activeIndex + 1)}
            />
          </Row>
        )}
        {onRemove && (
          <Button
            variant="danger"
            icon={Trash}
            label={t("camera.viewer.remove")}
            onPress={removeActivePhoto}
          />
        )}
      </Column>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: 0, backgroundColor: "transparent" },
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
