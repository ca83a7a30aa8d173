import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldError } from "@/components/FieldError";
import { ScrollAnchor } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import type { ScheduleControllers } from "@/features/scheduleEditor/useScheduleForm";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { CATALOGUE_ICONS } from "@/screens/shared/Catalogue/catalogueIcons";
import { EmptyListCard } from "@/screens/shared/Catalogue/EmptyListCard";
import { SPACING } from "@/theme/metrics";

export function StopListHeading({
  controller,
}: {
  controller: ScheduleControllers["storeIds"];
}): ReactNode {
  const { t } = useTranslation();
  const { ref, value: storeIds } = controller.field;
  const { error } = controller.fieldState;
  const count = storeIds.length;
  const countText = joinDetails([
    t("schedules.stops.count", { count }),
    count > 1 && t("common.reorder.hint"),
  ]);

  return (
    <ScrollAnchor ref={ref}>
      <Section title={count === 0 ? t("schedules.stops.title") : countText}>
        {count === 0 && (
          <EmptyListCard icon={CATALOGUE_ICONS.stores} message={t("schedules.stops.empty")} />
        )}
        {error && (
          <View style={count > 0 && styles.errorAboveRows}>
            <FieldError message={error.message} />
          </View>
        )}
      </Section>
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({ errorAboveRows: { marginBottom: SPACING.sm } });
