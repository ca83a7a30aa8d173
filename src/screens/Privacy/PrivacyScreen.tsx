import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { StackHeader } from "@/components/Header";
import { IntroCard } from "@/components/IntroCard";
import { Column } from "@/components/Layout";
import { ListGroup } from "@/components/ListGroup";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useSessionState } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

const SECTIONS = [
  {
    name: "collection",
    topics: ["account", "attendance", "visits", "tracking", "phone", "offDuty"],
  },
  { name: "audience", topics: ["organisation", "providers"] },
  { name: "retention", topics: ["locationHistory", "workRecords", "localData"] },
  { name: "choices", topics: ["permissions", "requests"] },
] as const;

/** Also open to signed-out users, who see it without their organisation's name and settings. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const organisation = useSessionState().session?.profileState.getState().organisation;
  const placeholderValues = {
    organisation: organisation?.name ?? t("privacy.unknownOrganisation"),
    retentionPeriod: organisation
      ? t("format.days", { count: organisation.pingRetentionDays })
      : t("privacy.unknownRetentionPeriod"),
  };

  return (
    <Screen header={<StackHeader title={t("privacy.title")} />}>
      <ScrollContent>
        <IntroCard
          icon={ShieldCheck}
          heading={t("privacy.heading")}
          summary={t("privacy.summary", placeholderValues)}
        />
        {SECTIONS.map(({ name, topics }) => (
          <Section key={name} title={t(`privacy.sections.${name}`)}>
            <ListGroup>
              {topics.map((topic) => (
                <Column key={topic} accessible gap="xs" style={styles.topic}>
                  <Text variant="bodyStrong">{t(`privacy.topics.${topic}.title`)}</Text>
                  <Text color="textSecondary">
                    {t(`privacy.topics.${topic}.text`, placeholderValues)}
                  </Text>
                </Column>
              ))}
            </ListGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { paddingVertical: SPACING.lg } });
