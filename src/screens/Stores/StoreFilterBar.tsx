import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";

import { Chip, ChipBar } from "@/components/Chip";
import { OptionSheet } from "@/components/OptionSheet";
import type { StoreFilters } from "@/features/storeSearch/storeFilters";
import type { FilterOption, StoreIndex } from "@/features/storeSearch/storeIndex";
import { useCatalogue } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";

type FilterName = keyof StoreFilters;

const FILTER_NAMES: FilterName[] = ["chain", "zone", "city", "visitedToday"];

interface Props {
  index: StoreIndex;
  filters: StoreFilters;
  onChange: (filters: StoreFilters) => void;
}

function useFilterOptions(index: StoreIndex): Record<FilterName, FilterOption[]> {
  const { t } = useTranslation();
  const zones = useCatalogue("zones").filter((zone) => zone.active && index.zoneIds.has(zone.id));
  return {
    chain: index.chains,
    zone: zones.map(({ id, name }) => ({ value: id, label: name })),
    city: index.cities,
    visitedToday: [
      { value: "yes", label: t("stores.filters.visited") },
      { value: "no", label: t("stores.filters.notVisited") },
    ],
  };
}

/** A chip opens its filter's options or, once one is chosen, removes it. */
export function StoreFilterBar({ index, filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const optionsByFilter = useFilterOptions(index);
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);

  function renderChip(name: FilterName): ReactNode {
    const title = t(`stores.filters.${name}`);
    const options = optionsByFilter[name];
    if (filters[name] === null) {
      if (options.length === 0) return null;
      return (
        <Chip
          key={name}
          label={title}
          trailingIcon={ChevronDown}
          onPress={() => setOpenFilter(name)}
        />
      );
    }
    const label = options.find((option) => option.value === filters[name])?.label ?? title;
    return (
      <Chip
        key={name}
        selected
        label={label}
        accessibilityLabel={t("stores.filters.remove", { filter: label })}
        trailingIcon={X}
        onPress={() => onChange({ ...filters, [name]: null })}
      />
    );
  }

  return (
    <>
      <ChipBar>{FILTER_NAMES.map(renderChip)}</ChipBar>
      {openFilter && (
        <OptionSheet
          title={t(`stores.filters.${openFilter}`)}
          options={[
            { value: null, label: t("stores.filters.all") },
            ...optionsByFilter[openFilter],
          ]}
          value={filters[openFilter]}
          onSelect={(value) => onChange({ ...filters, [openFilter]: value })}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}
