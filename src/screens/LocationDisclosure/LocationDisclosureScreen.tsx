import Clock from "lucide-react-native/icons/clock";
import Eye from "lucide-react-native/icons/eye";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { navigateBack, StackHeader } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { IntroCard } from "@/components/IntroCard";
import { Column, Row } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";
import { PrivacyLink } from "@/screens/shared/PrivacyLink";

const TOPICS = [
  { name: "records", icon: MapPin, tone: "accent" },
  { name: "tracking", icon: Clock, tone: "accent" },
  { name: "audience", icon: Eye, tone: "accent" },
  { name: "offDuty", icon: ShieldCheck, tone: "success" },
] as const;

/** The app stores require this explanation before any system prompt for location. */
export function LocationDisclosureScreen(): ReactNode {
  const { t } = useTranslation();
  const { device, locationPermissions } = useSession();

  const acceptance = useAsyncAction(async () => {
    const { foreground, background } = await locationPermissions.refreshPermissions();
    const nextPermission = foreground === "granted" ? background : foreground;
    if (nextPermission === "denied") await device.system.openSettings();
    else await locationPermissions.requestPermissions();
    navigateBack();
  });

  return (
    <Screen
      header={<StackHeader title={t("permissions.disclosure.title")} />}
      footer={
        <>
          <ErrorBanner error={acceptance.error} title={t("permissions.disclosure.failed")} />
          <Row gap="sm" wrap>
            <Button
              fill
              variant="secondary"
              label={t("permissions.disclosure.decline")}
              disabled={acceptance.pending}
              onPress={navigateBack}
            />
            <Button
              fill
              label={t("permissions.disclosure.accept")}
              busy={acceptance.pending}
              onPress={acceptance.run}
            />
          </Row>
        </>
      }
    >
      <ScrollContent>
        <IntroCard
          icon={LocateFixed}
          heading={t("permissions.disclosure.heading")}
          summary={t("permissions.disclosure.summary")}
        />
        <Card>
          {TOPICS.map(({ name, icon, tone }) => (
            <Row key={name} gap="md" align="flex-start">
              <IconTile icon={icon} tone={tone} />
              <Column fill gap="xxs">
                <Text variant="bodyStrong">{t(`permissions.disclosure.${name}.title`)}</Text>
                <Text variant="caption" color="textMuted">
                  {t(`permissions.disclosure.${name}.message`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Card>
        <Text variant="caption" color="textMuted" align="center">
          {t("permissions.disclosure.nextStep")}
        </Text>
        <PrivacyLink />
      </ScrollContent>
    </Screen>
  );
}
