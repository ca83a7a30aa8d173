import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/Layout";
import { Touchable } from "@/components/Touchable";
import { useTranslation } from "@/locales/useTranslation";
import { MediaImage } from "@/screens/shared/MediaImage";
import { PhotoViewer } from "@/screens/shared/PhotoViewer";
import { SPACING } from "@/theme/metrics";

export const PHOTO_COLUMN_COUNT = 4;

interface Props {
  title: string;
  photoUrls: string[];
}

/** Thumbnails that open the photo viewer. */
export function PhotoGrid({ title, photoUrls }: Props): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Row wrap style={styles.grid}>
      {photoUrls.map((url, index) => {
        const label = t("camera.viewer.position", { number: index + 1, total: photoUrls.length });
        return (
          <Touchable
            key={index}
            aria-label={label}
            onPress={() => setOpenIndex(index)}
            style={styles.cell}
          >
            <MediaImage url={url} accessibilityLabel={label} style={styles.photo} />
          </Touchable>
        );
      })}
      {openIndex !== null && (
        <PhotoViewer
          title={title}
          photoUrls={photoUrls}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.xs, marginTop: -SPACING.xs, paddingBottom: SPACING.sm },
  cell: { width: `${100 / PHOTO_COLUMN_COUNT}%`, padding: SPACING.xs },
  photo: { aspectRatio: 1 },
});
