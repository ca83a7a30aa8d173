import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { MediaSize } from "@/api/media";
import { Icon } from "@/components/Icon";
import { useMediaSource } from "@/features/media/useMediaSource";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook, useTheme } from "@/theme/useTheme";

interface ContentProps {
  url: string;
  accessibilityLabel: string;
  size?: MediaSize;
  contentFit?: "cover" | "contain";
}

function ImageContent({
  url,
  accessibilityLabel,
  size = "thumbnail",
  contentFit = "cover",
}: ContentProps): ReactNode {
  const { t } = useTranslation();
  const { source, failed, reportError } = useMediaSource(url, size);
  const { colors } = useTheme();
  const [loaded, setLoaded] = useState(false);
  if (failed) {
    return (
      <View accessible role="img" aria-label={t("common.imageUnavailable")}>
        <Icon icon={ImageOff} color="textMuted" />
      </View>
    );
  }
  return (
    <>
      {size === "full" && !loaded && (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.textMuted} />
      )}
      {source && (
        <Image
          accessible
          accessibilityLabel={accessibilityLabel}
          source={source}
          contentFit={contentFit}
          onLoad={() => setLoaded(true)}
          onError={reportError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

/** A photo, selfie or product image. `style` must give it a size. */
export function MediaImage({
  style,
  ...contentProps
}: ContentProps & { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {/* The key resets the failure count when a list recycles this view for another image. */}
      <ImageContent key={contentProps.url} {...contentProps} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
