import type { ReactNode } from "react";

import type { OrganisationSummary } from "@/api/generated";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import type { CatalogueName } from "@/features/catalogue/catalogues";
import { openCatalogue } from "@/features/catalogue/navigation";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { CATALOGUE_ICONS } from "@/screens/shared/Catalogue/catalogueIcons";

const COUNT_KEYS = {
  users: "userCount",
  zones: "zoneCount",
  stores: "storeCount",
  schedules: "scheduleCount",
  products: "productCount",
  forms: "formCount",
  surveys: "surveyCount",
} as const satisfies Record<CatalogueName, keyof OrganisationSummary>;

interface Props {
  title: string;
  catalogues: CatalogueName[];
  summary: OrganisationSummary | undefined;
}

export function CatalogueSection({ title, catalogues, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  function formatCount(count: number): string {
    return count === 0 ? t("manage.none") : formatNumber(count);
  }

  return (
    <Section title={title}>
      <ListGroup>
        {catalogues.map((catalogue) => (
          <ListRow
            key={catalogue}
            leading={<IconTile icon={CATALOGUE_ICONS[catalogue]} tone="accent" />}
            title={t(`manage.catalogues.${catalogue}`)}
            value={summary && formatCount(summary[COUNT_KEYS[catalogue]])}
            onPress={() => openCatalogue(catalogue)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
