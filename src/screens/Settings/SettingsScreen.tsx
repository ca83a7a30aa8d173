import type { ReactNode } from "react";

import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { useDevice } from "@/device/Device";
import { useProfile } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { AccountSection } from "./AccountSection";
import { PermissionSection } from "./PermissionSection";
import { PreferenceSection } from "./PreferenceSection";
import { ProfileSection } from "./ProfileSection";
import { SyncSection } from "./SyncSection";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDevice().system;
  const { role } = useProfile().user;
  return (
    <Screen header={<TabHeader title={t("tabs.settings")} />}>
      <ScrollContent>
        <ProfileSection />
        {role === "worker" && <SyncSection />}
        <PermissionSection />
        <PreferenceSection />
        <AccountSection />
        <Text selectable variant="caption" color="textMuted" align="center">
          {t("settings.version", { version: appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
