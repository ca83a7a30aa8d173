import Check from "lucide-react-native/icons/check";
import { type ReactNode, useState } from "react";

import type { Zone } from "@/api/generated";
import { fetchAllPages } from "@/api/pagination";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Column, Row } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { CATALOGUE_ENDPOINTS } from "@/features/catalogue/catalogues";
import { useCatalogueSearch } from "@/features/catalogue/useCatalogueSearch";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useApi, useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { ErrorBanner } from "../ErrorBanner";
import type { ItemPickerSheetProps } from "./ItemPickerSheet";
import { PickerList } from "./PickerList";
import type { PickableName } from "./pickerRows";

interface Props extends Pick<
  ItemPickerSheetProps<PickableName>,
  "catalogue" | "title" | "onClose"
> {
  values: string[];
  /** Adds a chip that limits a list of stores to this zone. */
  zone?: Zone;
  /** Called once, as the sheet closes: the ids that were kept, then the new ones in tap order. */
  onChange: (ids: string[]) => void;
}

/** Picks any number of stores or products from the server. */
export function MultiItemPickerSheet({
  catalogue,
  title,
  values,
  zone,
  onChange,
  onClose,
}: Props): ReactNode {
  const api = useApi();
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [limitedToZone, setLimitedToZone] = useState(false);
  const zoneId = limitedToZone ? zone?.id : undefined;
  const search = useCatalogueSearch(catalogue, { active: true, zoneId });
  const [selectedIds, setSelectedIds] = useState(() => new Set(values));
  const { items } = search.pagedQuery;
  const allSelected = items.length > 0 && items.every((item) => selectedIds.has(item.id));

  function setSelected(ids: string[], selected: boolean): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const id of ids) {
        if (selected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  const toggleAllMatches = useAsyncAction(async () => {
    const matches = await fetchAllPages<{ id: string }>((pageQuery) =>
      CATALOGUE_ENDPOINTS[catalogue].listItems(api, { ...search.appliedQuery, ...pageQuery }),
    );
    const matchIds = matches.map((item) => item.id);
    setSelected(matchIds, !allSelected);
  });

  function closeSheet(): void {
    onClose();
    onChange([...selectedIds]);
  }

  const zoneChip = zone && (
    <Row>
      <Chip
        label={t("manage.picker.onlyInZone", { name: zone.name })}
        selected={limitedToZone}
        trailingIcon={limitedToZone ? Check : undefined}
        onPress={() => setLimitedToZone(!limitedToZone)}
      />
    </Row>
  );

  return (
    <Sheet title={title} onClose={closeSheet} fullHeight>
      <PickerList
        catalogue={catalogue}
        search={search}
        role="checkbox"
        isChecked={(id) => selectedIds.has(id)}
        onPress={({ id }) => setSelected([id], !selectedIds.has(id))}
        header={zoneChip}
      />
      <ErrorBanner error={toggleAllMatches.error} title={t("common.loadFailed")} />
      <Column>
        <Row justify="space-between" wrap>
          <Text aria-live="polite" color="textSecondary">
            {t("manage.picker.selectedCount", { number: formatNumber(selectedIds.size) })}
          </Text>
          <Button
            variant="link"
            compact
            label={t(allSelected ? "manage.picker.deselectAll" : "manage.picker.selectAll")}
            busy={toggleAllMatches.pending}
            disabled={items.length === 0}
            onPress={toggleAllMatches.run}
          />
        </Row>
        <Button label={t("common.done")} disabled={toggleAllMatches.pending} onPress={closeSheet} />
      </Column>
    </Sheet>
  );
}
