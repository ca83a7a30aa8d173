import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/components/Layout";
import { Logo } from "@/components/Logo";
import { Text } from "@/components/Text";
import { useTranslation } from "@/locales/useTranslation";
import { PrivacyLink } from "@/screens/shared/PrivacyLink";
import { SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { SignInArtwork } from "./SignInArtwork";
import { SignInForm } from "./SignInForm";

const MARGIN = 24;

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.md }]}
      >
        <View style={styles.hero}>
          <SignInArtwork />
          <View>
            <Logo size={60} />
          </View>
        </View>
        <Column gap="xl" style={styles.body}>
          <Column gap="xs">
            <Text role="heading" variant="title">
              {t("signIn.title")}
            </Text>
            <Text color="textSecondary">{t("signIn.subtitle")}</Text>
          </Column>
          <SignInForm />
        </Column>
        <View style={styles.footer}>
          <PrivacyLink />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    minHeight: 190,
    maxHeight: 310,
    justifyContent: "flex-end",
    paddingHorizontal: MARGIN,
  },
  footer: { marginTop: "auto" },
  body: { paddingTop: SPACING.md, paddingHorizontal: MARGIN },
}));
