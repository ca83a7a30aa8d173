import Route from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import { useShorterOrder } from "@/features/scheduleEditor/useShorterOrder";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

interface Props {
  storeIds: string[];
  onApply: (storeIds: string[]) => void;
}

export function ShorterOrderCard({ storeIds, onApply }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const isNarrow = useNarrowLayout();
  const order = useShorterOrder(storeIds);
  if (!order) return null;
  return (
    <Card variant="accent" style={styles.card}>
      <Row gap="md">
        {!isNarrow && <Icon icon={Route} color="accent" />}
        <Column fill accessible aria-live="polite" gap="xxs">
          <Text variant="bodyStrong" color="accent">
            {t("schedules.shorterOrder.title")}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t("schedules.shorterOrder.message", {
              savedDistance: formatDistance(order.originalDistanceM - order.distanceM),
              originalDistance: formatDistance(order.originalDistanceM),
            })}
          </Text>
        </Column>
        <Button
          compact
          busy={order.outdated}
          label={t("schedules.shorterOrder.apply")}
          onPress={() => onApply(order.storeIds)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
