import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

export interface Remedy {
  /** What does not work until the user acts. */
  consequence: string;
  action: "allow" | "turnOn" | "retry";
  onPress: () => unknown;
}

interface Props {
  icon: LucideIcon;
  title: string;
  /** Null when the permission is granted and works. */
  remedy: Remedy | null;
}

export function PermissionRow({ icon, title, remedy }: Props): ReactNode {
  const { t } = useTranslation();
  const narrow = useNarrowLayout();
  const status = remedy ? (
    <Text variant="bodyStrong" color="accent">
      {t(`settings.permissions.actions.${remedy.action}`)}
    </Text>
  ) : (
    <Badge tone="success" label={t("settings.permissions.allowed")} />
  );
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={remedy?.consequence}
      footer={narrow && <Row style={styles.stackedStatus}>{status}</Row>}
      trailing={!narrow && status}
      onPress={remedy?.onPress}
    />
  );
}

const styles = StyleSheet.create({ stackedStatus: { marginTop: SPACING.xxs } });
