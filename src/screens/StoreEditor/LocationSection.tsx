import type { ReactNode } from "react";

import { FormTextField } from "@/components/FormTextField";
import { requireInteger } from "@/features/catalogue/fieldRules";
import { RADIUS_RANGE_M, type StoreForm } from "@/features/storeEditor/useStoreForm";
import { useStorePin } from "@/features/storeEditor/useStorePin";
import { parseCoordinates } from "@/lib/coordinates";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";

import { AddressFields } from "./AddressFields";
import { PinMap } from "./PinMap";

export function LocationSection({ form }: { form: StoreForm }): ReactNode {
  const { t } = useTranslation();
  const pin = useStorePin(form);

  function validateCoordinates(text: string): true | string {
    if (text.trim() === "") return t("storeEditor.coordinates.required");
    return parseCoordinates(text) !== null || t("storeEditor.coordinates.invalid");
  }

  return (
    <FormSection title={t("storeEditor.location")}>
      <AddressFields form={form} onFound={pin.placePin} />
      <PinMap form={form} pin={pin} />
      <FormTextField
        control={form.control}
        name="coordinates"
        rules={{ validate: validateCoordinates, onChange: pin.focusPin }}
        label={t("storeEditor.coordinates.label")}
        placeholder={t("storeEditor.coordinates.placeholder")}
        // The decimal keypad has no minus sign and no space.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="radiusM"
        rules={requireInteger(RADIUS_RANGE_M, t)}
        label={t("storeEditor.radius")}
        suffix="m"
        hint={t("storeEditor.radiusHint")}
        inputMode="numeric"
      />
    </FormSection>
  );
}
