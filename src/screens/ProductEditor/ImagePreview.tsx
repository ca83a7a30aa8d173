import { Image } from "expo-image";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useTranslation } from "@/locales/useTranslation";
import { MediaImage } from "@/screens/shared/MediaImage";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

interface Props {
  imageUrl: string | null;
  localImageUri: string | null;
  onRemove: () => void;
}

export function ImagePreview({ imageUrl, localImageUri, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  if (!imageUrl) {
    return (
      <Column align="center" justify="center" gap="sm" style={styles.frame}>
        <Icon icon={ImagePlus} size={32} color="textMuted" />
        <Text variant="caption" color="textSecondary" align="center">
          {t("products.image.hint")}
        </Text>
      </Column>
    );
  }

  const imageProps = {
    accessibilityLabel: t("products.image.label"),
    contentFit: "contain",
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <View style={styles.frame}>
      {localImageUri ? (
        <Image accessible source={{ uri: localImageUri }} {...imageProps} />
      ) : (
        <MediaImage url={imageUrl} size="full" {...imageProps} />
      )}
      <View style={styles.removeButton}>
        <IconButton
          icon={Trash2}
          color="danger"
          floating
          accessibilityLabel={t("products.image.remove")}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    minHeight: 200,
    padding: SPACING.xl,
    overflow: "hidden",
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  removeButton: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
}));
