import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import type { Zone } from "@/api/generated";
import type { StoreForm } from "@/features/storeEditor/useStoreForm";
import { findCoveringZone } from "@/features/zones/coveringZone";
import { parseCoordinates } from "@/lib/coordinates";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";
import { ItemPickerField } from "@/screens/shared/Pickers/ItemPickerField";

interface Props {
  form: StoreForm;
  zones: Zone[];
}

export function ZoneSection({ form: { control }, zones }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "chosenZoneId" }).field;
  const position = parseCoordinates(useWatch({ control, name: "coordinates" }));

  function describeCoveringZone(): string {
    if (!position) return t("storeEditor.zone.noPin");
    const zone = findCoveringZone(position, zones);
    return zone ? t("storeEditor.zone.inside", { name: zone.name }) : t("storeEditor.zone.outside");
  }

  return (
    <FormSection title={t("storeEditor.zone.section")}>
      <ItemPickerField
        catalogue="zones"
        label={t("storeEditor.zone.label")}
        noneLabel={t("storeEditor.zone.automatic")}
        hint={describeCoveringZone()}
        value={value}
        onChange={onChange}
      />
    </FormSection>
  );
}
