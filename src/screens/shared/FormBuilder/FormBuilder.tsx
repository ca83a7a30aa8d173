import History from "lucide-react-native/icons/history";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { Form, Survey } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { FormTextField } from "@/components/FormTextField";
import { Column } from "@/components/Layout";
import { SegmentedControl } from "@/components/SegmentedControl";
import { MAX_LENGTH, requireText } from "@/features/catalogue/fieldRules";
import type { Editor } from "@/features/catalogue/useEditor";
import type { BuilderCatalogue, BuilderValues } from "@/features/formBuilder/useFieldDrafts";
import { useTranslation } from "@/locales/useTranslation";
import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";

import { FieldListEditor } from "./FieldListEditor";
import { FormPreview } from "./FormPreview";
import { EditorScreen } from "../Catalogue/EditorScreen";
import { FormSection } from "../Catalogue/FormSection";
import { DeactivatedBanner, RemoveItemButton } from "../Catalogue/ItemActions";

const MODES = ["edit", "preview"] as const;

interface Props {
  catalogue: BuilderCatalogue;
  item: Form | Survey | null;
  editor: Editor;
  /** The settings that follow the name. */
  children: ReactNode;
}

/** The editor of a metric form or a survey. It needs a `FormProvider` of `BuilderValues`. */
export function FormBuilder({ catalogue, item, editor, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>("edit");

  function submitForm(): Promise<void> {
    // The preview would hide the validation errors.
    setMode("edit");
    return editor.submitForm();
  }

  const header = (
    <>
      {item?.active === false && <DeactivatedBanner catalogue={catalogue} itemId={item.id} />}
      {item?.active && (
        <Banner
          tone="neutral"
          icon={History}
          title={t("formBuilder.version.title", { version: item.version + 1 })}
          message={t("formBuilder.version.message")}
        />
      )}
      <FormSection title={t("manage.editor.details")}>
        <FormTextField<BuilderValues>
          name="name"
          rules={requireText(t("manage.editor.nameRequired"))}
          label={t(`formBuilder.${catalogue}.name`)}
          maxLength={MAX_LENGTH.name}
          enterKeyHint="done"
        />
        {children}
      </FormSection>
    </>
  );
  const footer = item?.active && (
    <RemoveItemButton
      editor={editor}
      catalogue={catalogue}
      itemId={item.id}
      itemName={"name" in item ? item.name : item.title}
      warning={t("formBuilder.deactivationWarning")}
    />
  );

  return (
    <EditorScreen
      title={t(`formBuilder.${catalogue}.${item ? "editTitle" : "newTitle"}`)}
      editor={{ ...editor, submitForm }}
      saveLabel={t(`formBuilder.${catalogue}.save`)}
    >
      <View style={styles.modes}>
        <SegmentedControl
          segments={MODES.map((value) => ({ value, label: t(`formBuilder.modes.${value}`) }))}
          value={mode}
          onChange={(value) => {
            Keyboard.dismiss();
            setMode(value);
          }}
        />
      </View>
      {/* Stays mounted, because react-hook-form validates mounted inputs only. */}
      <Column fill style={mode === "preview" && styles.hidden}>
        <FieldListEditor catalogue={catalogue} header={header} footer={footer} />
      </Column>
      {mode === "preview" && <FormPreview catalogue={catalogue} />}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  hidden: { display: "none" },
});
