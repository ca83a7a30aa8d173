import Building from "lucide-react-native/icons/building";
import { type ReactNode, useState } from "react";

import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { type Option, OptionSheet } from "@/components/OptionSheet";
import { Sheet } from "@/components/Sheet";
import { useChains } from "@/features/catalogue/useChains";
import { useTranslation } from "@/locales/useTranslation";
import { QueryFallback } from "@/screens/shared/QueryStates";

interface Props {
  /** Null selects every store, and "" the stores without a chain. */
  value: string | null;
  onChange: (chain: string | null) => void;
}

function ChainSheet({ value, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useChains();
  const title = t("reports.filters.chains.title");
  if (!query.data) {
    return (
      <Sheet title={title} onClose={onClose}>
        <QueryFallback query={query} />
      </Sheet>
    );
  }
  const options: Option<string | null>[] = [
    { value: null, label: t("reports.filters.chains.all") },
    ...query.data.map((chain) => ({ value: chain, label: chain })),
    { value: "", label: t("reports.filters.chains.none") },
  ];
  return (
    <OptionSheet
      title={title}
      options={options}
      value={value}
      onSelect={onChange}
      onClose={onClose}
    />
  );
}

export function ChainFilterChip({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  // Prefetched, so that the sheet usually opens with its options.
  useChains();
  const selected = value !== null;
  const label = value || t(`reports.filters.chains.${selected ? "none" : "all"}`);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t("reports.filters.chains.title")}: ${label}`}
        selected={selected}
        leading={<Icon icon={Building} size={15} color={selected ? "accent" : "text"} />}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <ChainSheet value={value} onChange={onChange} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
