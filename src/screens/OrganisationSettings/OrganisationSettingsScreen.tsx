import type { ReactNode } from "react";

import type { Organisation } from "@/api/generated";
import { ScrollContent } from "@/components/ScrollContent";
import {
  useEditedOrganisation,
  useOrganisationForm,
} from "@/features/organisation/useOrganisationForm";
import { useOrganisationSave } from "@/features/organisation/useOrganisationSave";
import { useTranslation } from "@/locales/useTranslation";
import { EditorFallback } from "@/screens/shared/Catalogue/EditorFallback";
import { EditorScreen } from "@/screens/shared/Catalogue/EditorScreen";

import { AttendanceSection } from "./AttendanceSection";
import { GeneralSection } from "./GeneralSection";
import { LocationSection } from "./LocationSection";

function SettingsEditor({ organisation }: { organisation: Organisation }): ReactNode {
  const { t } = useTranslation();
  const form = useOrganisationForm(organisation);
  const editor = useOrganisationSave(form, organisation);
  return (
    <EditorScreen
      title={t("manage.settings.title")}
      editor={editor}
      saveLabel={t("manage.settings.save")}
    >
      <ScrollContent>
        <GeneralSection form={form} />
        <AttendanceSection form={form} />
        <LocationSection form={form} />
      </ScrollContent>
    </EditorScreen>
  );
}

export function OrganisationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useEditedOrganisation();
  if (!query.data) return <EditorFallback title={t("manage.settings.title")} query={query} />;
  return <SettingsEditor organisation={query.data} />;
}
