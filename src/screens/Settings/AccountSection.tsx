import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useSignOut } from "@/features/session/useSignOut";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";
import { openPrivacyNotice } from "@/screens/shared/PrivacyLink";

const NO_CHEVRON = <></>;

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Section title={t("settings.account")}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={KeyRound} />}
          title={t("password.change.title")}
          onPress={() => router.navigate("/change-password")}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} />}
          title={t("privacy.title")}
          onPress={openPrivacyNotice}
        />
        <ListRow
          leading={<IconTile icon={LogOut} tone="danger" />}
          title={t("settings.signOut.action")}
          titleColor="danger"
          trailing={NO_CHEVRON}
          onPress={signOut.run}
        />
      </ListGroup>
      <ErrorBanner error={signOut.error} title={t("settings.signOut.failed")} />
    </Section>
  );
}
