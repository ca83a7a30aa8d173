import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTranslation } from "@/locales/useTranslation";

export function openPrivacyNotice(): void {
  router.navigate("/privacy");
}

export function PrivacyLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={openPrivacyNotice} style={styles.link}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {t("privacy.title")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "center" },
  label: { textDecorationLine: "underline" },
});
