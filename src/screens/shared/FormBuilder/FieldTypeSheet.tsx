import type { ReactNode } from "react";

import type { FieldType } from "@/api/generated";
import { IconTile } from "@/components/IconTile";
import { Column } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useTranslation } from "@/locales/useTranslation";

import { FIELD_TYPE_ICONS, FIELD_TYPES } from "./fieldTypes";

interface Props {
  onSelect: (type: FieldType) => void;
  onClose: () => void;
}

export function FieldTypeSheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("formBuilder.field.type")} onClose={onClose}>
      <Column>
        {FIELD_TYPES.map((type) => (
          <ListRow
            key={type}
            leading={<IconTile icon={FIELD_TYPE_ICONS[type]} tone="accent" />}
            title={t(`formBuilder.types.${type}.name`)}
            subtitle={t(`formBuilder.types.${type}.description`)}
            onPress={() => {
              onClose();
              onSelect(type);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
