import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import type { LocalImage } from "@/device/types";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useTranslation } from "@/locales/useTranslation";

import { ErrorBanner } from "../ErrorBanner";
import { CameraLayout } from "./CameraLayout";

interface Props {
  image: LocalImage;
  onRetake: () => void;
  onAccept: () => Promise<void>;
}

export function PhotoReview({ image, onRetake, onAccept }: Props): ReactNode {
  const { t } = useTranslation();
  const acceptPhoto = useAsyncAction(onAccept);
  return (
    <CameraLayout
      picture={
        <Image
          accessible
          accessibilityLabel={t("camera.review")}
          source={{ uri: image.uri }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <ErrorBanner error={acceptPhoto.error} />
      <Row gap="md">
        <Button
          fill
          variant="secondary"
          label={t("camera.retake")}
          disabled={acceptPhoto.pending}
          onPress={onRetake}
        />
        <Button
          fill
          label={t("camera.usePhoto")}
          busy={acceptPhoto.pending}
          onPress={acceptPhoto.run}
        />
      </Row>
    </CameraLayout>
  );
}
