import Search from "lucide-react-native/icons/search";
import { type ReactNode, useRef } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import type { GeocodeMatch } from "@/api/generated";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { ScrollAnchor } from "@/components/ScrollContent";
import { MAX_LENGTH } from "@/features/catalogue/fieldRules";
import { useAddressLookup, useGeocodingAvailable } from "@/features/places/useAddressLookup";
import type { StoreForm } from "@/features/storeEditor/useStoreForm";
import { useTranslation } from "@/locales/useTranslation";
import { buildNextFieldProps } from "@/screens/shared/Catalogue/nextField";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

interface Props {
  form: StoreForm;
  onFound: (match: GeocodeMatch) => void;
}

export function AddressFields({ form, onFound }: Props): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [address, city] = useWatch({ control, name: ["address", "city"] });
  const geocodingAvailable = useGeocodingAvailable();
  const lookup = useAddressLookup(onFound);
  const anchorRef = useRef<{ focus(): void }>(null);

  async function findAddress(): Promise<void> {
    Keyboard.dismiss();
    await lookup.run([address.trim(), city.trim()].filter(Boolean).join(", "));
    // Brings the result into view: the error, or the map that follows these fields.
    anchorRef.current?.focus();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t("storeEditor.address")}
        maxLength={MAX_LENGTH.shortText}
        autoCapitalize="words"
        autoCorrect={false}
        {...buildNextFieldProps(form, "city")}
      />
      <FormTextField
        control={control}
        name="city"
        label={t("storeEditor.city")}
        maxLength={MAX_LENGTH.shortText}
        autoCapitalize="words"
      />
      {geocodingAvailable && (
        <ScrollAnchor ref={anchorRef}>
          <Button
            variant="secondary"
            compact
            icon={Search}
            label={t("storeEditor.findAddress")}
            busy={lookup.pending}
            disabled={address.trim() === ""}
            onPress={findAddress}
          />
          <ErrorBanner error={lookup.error} title={t("storeEditor.lookupFailed")} />
        </ScrollAnchor>
      )}
    </>
  );
}
