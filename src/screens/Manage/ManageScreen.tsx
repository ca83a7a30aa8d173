import { router } from "expo-router";
import Building2 from "lucide-react-native/icons/building-2";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { TabHeader } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { openImport } from "@/features/catalogue/navigation";
import { describeError } from "@/features/errors/errorMessages";
import { getSetupProgress } from "@/features/organisation/setupProgress";
import { useOrganisationSummary } from "@/features/organisation/useOrganisationSummary";
import { useTranslation } from "@/locales/useTranslation";
import { StaleDataBanner } from "@/screens/shared/QueryStates";

import { CatalogueSection } from "./CatalogueSection";
import { SetupCard } from "./SetupCard";

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOrganisationSummary();
  const summary = query.data;
  const setupProgress = summary && getSetupProgress(summary);

  return (
    <Screen header={<TabHeader title={t("tabs.manage")} />}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        {query.isLoadingError && (
          <Banner
            tone="warning"
            action={{ label: t("common.retry"), onPress: query.refetch }}
            {...describeError(query.error, t("manage.summaryFailed"), t)}
          />
        )}
        {setupProgress && <SetupCard {...setupProgress} />}
        <CatalogueSection
          title={t("manage.sections.territory")}
          catalogues={["users", "zones", "stores", "schedules"]}
          summary={summary}
        />
        <CatalogueSection
          title={t("manage.sections.store")}
          catalogues={["products", "forms", "surveys"]}
          summary={summary}
        />
        <Section title={t("manage.sections.organisation")}>
          <ListGroup>
            <ListRow
              leading={<IconTile icon={FileSpreadsheet} tone="accent" />}
              title={t("manage.importSpreadsheet")}
              onPress={openImport}
            />
            <ListRow
              leading={<IconTile icon={Building2} tone="accent" />}
              title={t("manage.settings.title")}
              onPress={() => router.push("/admin/organisation")}
            />
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
