import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { Chip, ChipBar } from "@/components/Chip";
import { FormTextField } from "@/components/FormTextField";
import { Column } from "@/components/Layout";
import { MAX_LENGTH, requireText } from "@/features/catalogue/fieldRules";
import { useChainSuggestions } from "@/features/storeEditor/useChainSuggestions";
import type { StoreForm } from "@/features/storeEditor/useStoreForm";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";
import { buildNextFieldProps } from "@/screens/shared/Catalogue/nextField";

export function DetailsSection({ form }: { form: StoreForm }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const suggestedChains = useChainSuggestions(useWatch({ control, name: "chain" }));
  return (
    <FormSection title={t("manage.editor.details")}>
      <FormTextField
        control={control}
        name="name"
        rules={requireText(t("manage.editor.nameRequired"))}
        label={t("storeEditor.name")}
        maxLength={MAX_LENGTH.name}
        autoCapitalize="words"
        {...buildNextFieldProps(form, "code")}
      />
      <FormTextField
        control={control}
        name="code"
        label={t("storeEditor.code")}
        placeholder={t("common.optional")}
        maxLength={MAX_LENGTH.code}
        autoCapitalize="characters"
        autoCorrect={false}
        {...buildNextFieldProps(form, "chain")}
      />
      <Column gap="xs">
        <FormTextField
          control={control}
          name="chain"
          label={t("storeEditor.chain")}
          placeholder={t("common.optional")}
          maxLength={MAX_LENGTH.shortText}
          autoCapitalize="words"
          autoCorrect={false}
          {...buildNextFieldProps(form, "address")}
        />
        {suggestedChains.length > 0 && (
          <ChipBar>
            {suggestedChains.map((chain) => (
              <Chip
                key={chain}
                label={chain}
                onPress={() => setValue("chain", chain, { shouldDirty: true })}
              />
            ))}
          </ChipBar>
        )}
      </Column>
    </FormSection>
  );
}
