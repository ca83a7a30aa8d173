import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Column } from "@/components/Layout";
import type { DeactivatableName } from "@/features/catalogue/catalogues";
import {
  type RemovalOptions,
  useItemReactivation,
  useItemRemoval,
} from "@/features/catalogue/useItemActions";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

import { ErrorBanner } from "../ErrorBanner";

/** Ends the editor of an active item: Deactivate, or Delete for a route schedule. */
export function RemoveItemButton(options: RemovalOptions): ReactNode {
  const removal = useItemRemoval(options);
  return (
    <Column gap="md" style={styles.removal}>
      <ErrorBanner error={removal.error} />
      <Button variant="danger" label={removal.label} busy={removal.pending} onPress={removal.run} />
    </Column>
  );
}

/** Starts the editor of a deactivated item. */
export function DeactivatedBanner({
  catalogue,
  itemId,
}: {
  catalogue: DeactivatableName;
  itemId: string;
}): ReactNode {
  const { t } = useTranslation();
  const reactivation = useItemReactivation(catalogue, itemId);
  const label = t(`manage.reactivation.${reactivation.pending ? "pending" : "action"}`);
  return (
    <>
      <Banner
        tone="warning"
        icon={Archive}
        title={t("manage.reactivation.title")}
        message={t("manage.reactivation.message")}
        action={{ label, onPress: reactivation.run }}
      />
      <ErrorBanner error={reactivation.error} />
    </>
  );
}

const styles = StyleSheet.create({ removal: { marginTop: SPACING.md } });
