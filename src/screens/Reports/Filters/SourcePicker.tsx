import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";

import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { OptionSheet } from "@/components/OptionSheet";
import type { AnswerSource } from "@/features/reports/answerSources";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { CATALOGUE_ICONS } from "@/screens/shared/Catalogue/catalogueIcons";

const ICONS = { form: CATALOGUE_ICONS.forms, survey: CATALOGUE_ICONS.surveys };

interface Props {
  sources: AnswerSource[];
  source: AnswerSource;
  /** Replaces the kind of `source` under its name. */
  subtitle?: string;
  onChange: (sourceId: string) => void;
}

/** Picks the form or survey whose answers are reported. */
export function SourcePicker({ sources, source, subtitle, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);

  function describeSource({ kind, active }: AnswerSource): string {
    return joinDetails([t(`reports.sources.${kind}`), !active && t("reports.sources.deactivated")]);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={source.name}
          subtitle={subtitle ?? describeSource(source)}
          leading={<IconTile icon={ICONS[source.kind]} tone="accent" />}
          trailing={<Icon icon={ChevronDown} size={18} color="textMuted" />}
          onPress={() => setSheetOpen(true)}
        />
      </ListGroup>
      {sheetOpen && (
        <OptionSheet
          title={t("reports.sources.title")}
          options={sources.map((option) => ({
            value: option.id,
            label: option.name,
            description: describeSource(option),
          }))}
          value={source.id}
          onSelect={onChange}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
