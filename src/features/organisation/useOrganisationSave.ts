import type { Organisation, OrganisationPatch } from "@/api/generated";
import { useConfirmation } from "@/components/useConfirmation";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { usePatchBuilder } from "@/features/catalogue/usePatchBuilder";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import type { OrganisationForm } from "./useOrganisationForm";

export function useOrganisationSave(form: OrganisationForm, storedSettings: Organisation): Editor {
  const { api, profileState } = useSession();
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const buildPatch = usePatchBuilder<OrganisationPatch>(storedSettings);
  return useEditor({
    form,
    async confirmSave(values) {
      const count = Number(values.pingRetentionDays);
      if (count >= storedSettings.pingRetentionDays) return true;
      return requestConfirmation({
        title: t("manage.settings.shorterRetention.title"),
        message: t("manage.settings.shorterRetention.message", {
          period: t("format.days", { count }),
        }),
        confirmLabel: t("common.delete"),
        destructive: true,
      });
    },
    async saveValues(values) {
      const { data: organisation } = await api.updateOrganisation({
        body: buildPatch({
          ...values,
          lateToleranceMin: Number(values.lateToleranceMin),
          averageSpeedKmh: Number(values.averageSpeedKmh),
          pingRetentionDays: Number(values.pingRetentionDays),
        }),
      });
      profileState.setState({ organisation });
      return t("manage.settings.saved");
    },
  });
}
