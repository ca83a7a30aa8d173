import Store from "lucide-react-native/icons/store";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";

import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { useItemName } from "@/features/reports/useItemName";
import { useTranslation } from "@/locales/useTranslation";
import { ItemPickerSheet } from "@/screens/shared/Pickers/ItemPickerSheet";

const ICONS = { users: Users, stores: Store };

/** A deactivated person or store keeps its history, so reports can still be filtered by it. */
const INCLUDE_DEACTIVATED = { active: undefined };

interface Props {
  catalogue: keyof typeof ICONS;
  value: string | null;
  onChange: (id: string | null) => void;
}

export function ItemFilterChip({ catalogue, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  const title = t(`reports.filters.${catalogue}.title`);
  const noneLabel = t(`reports.filters.${catalogue}.all`);
  const label = useItemName(catalogue, value) ?? noneLabel;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        selected={value !== null}
        leading={<Icon icon={ICONS[catalogue]} size={15} color={value ? "accent" : "text"} />}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <ItemPickerSheet
          catalogue={catalogue}
          filter={INCLUDE_DEACTIVATED}
          title={title}
          value={value}
          noneLabel={noneLabel}
          onSelect={(item) => onChange(item?.id ?? null)}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
