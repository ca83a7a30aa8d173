import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/Touchable";
import { useTranslation } from "@/locales/useTranslation";
import { MediaImage } from "@/screens/shared/MediaImage";
import { PhotoViewer } from "@/screens/shared/PhotoViewer";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

export function SelfieButton({ url, title }: { url: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const [viewerOpen, setViewerOpen] = useState(false);
  const label = t("personDay.timeline.selfie");

  return (
    <>
      <Touchable aria-label={label} onPress={() => setViewerOpen(true)}>
        <MediaImage url={url} accessibilityLabel={label} style={styles.selfie} />
      </Touchable>
      {viewerOpen && (
        <PhotoViewer title={title} photoUrls={[url]} onClose={() => setViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ selfie: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
