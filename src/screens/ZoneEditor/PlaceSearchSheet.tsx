import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { hasErrorCode } from "@/api/RequestError";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Sheet } from "@/components/Sheet";
import { MAX_LENGTH, requireText } from "@/features/catalogue/fieldRules";
import { useAddressLookup } from "@/features/places/useAddressLookup";
import type { Position } from "@/lib/geometry";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

interface Props {
  onFound: (position: Position) => void;
  onClose: () => void;
}

export function PlaceSearchSheet({ onFound, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { address: "" } });
  const lookup = useAddressLookup((match) => {
    onClose();
    onFound(match);
  });
  const submitForm = handleSubmit(({ address }) => lookup.run(address));

  return (
    <Sheet title={t("zones.search.title")} onClose={onClose}>
      <FormTextField
        control={control}
        name="address"
        rules={requireText(t("zones.search.required"))}
        label={t("zones.search.label")}
        maxLength={MAX_LENGTH.shortText}
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => submitForm()}
      />
      {hasErrorCode(lookup.error, "address_not_found") ? (
        <Banner
          tone="warning"
          title={t("common.noMatches.title")}
          message={t("common.noMatches.message")}
        />
      ) : (
        <ErrorBanner error={lookup.error} title={t("zones.search.failed")} />
      )}
      <Button label={t("common.search")} busy={lookup.pending} onPress={submitForm} />
    </Sheet>
  );
}
