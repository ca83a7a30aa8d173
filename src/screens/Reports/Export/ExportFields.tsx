import type { ReactNode } from "react";

import type { ExportFormat, ExportReport } from "@/api/generated";
import { ChipBar } from "@/components/Chip";
import { ChoiceRow } from "@/components/ChoiceRow";
import { Column } from "@/components/Layout";
import { ListGroup } from "@/components/ListGroup";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { supportsChainFilter } from "@/features/exports/exportInput";
import type { ExportForm } from "@/features/exports/useExportForm";
import { useTranslation } from "@/locales/useTranslation";

import { ChainFilterChip } from "../Filters/ChainFilterChip";
import { ItemFilterChip } from "../Filters/ItemFilterChip";
import { RangeFields, RangePresets } from "../Filters/RangeFields";
import { SourcePicker } from "../Filters/SourcePicker";
import { SourceFallback } from "../ReportStates";

const REPORTS: ExportReport[] = ["attendance", "attendance_totals", "visits", "answers"];
const FORMATS: ExportFormat[] = ["xlsx", "csv"];

export function ExportFields({ form }: { form: ExportForm }): ReactNode {
  const { t } = useTranslation();
  const { options, updateOptions, sourceSelection } = form;
  const { report, format, userId = null, chain = null, storeId = null } = options;
  const { query, sources, source } = sourceSelection;

  const sourcePicker = source ? (
    <SourcePicker
      sources={sources}
      source={source}
      onChange={(sourceId) => updateOptions({ sourceId })}
    />
  ) : (
    <SourceFallback query={query} />
  );

  return (
    <ScrollContent>
      <Section title={t("reportExport.format")}>
        <SegmentedControl
          segments={FORMATS.map((value) => ({ value, label: t(`reportExport.formats.${value}`) }))}
          value={format}
          onChange={(value) => updateOptions({ format: value })}
        />
      </Section>
      <Section title={t("reportExport.report")}>
        <Column role="radiogroup">
          <ListGroup>
            {REPORTS.map((value) => (
              <ChoiceRow
                key={value}
                role="radio"
                label={t(`reportExport.reports.${value}.name`)}
                description={t(`reportExport.reports.${value}.description`)}
                checked={value === report}
                onPress={() => updateOptions({ report: value })}
              />
            ))}
          </ListGroup>
        </Column>
        {report === "answers" && sourcePicker}
        <ChipBar>
          <ItemFilterChip
            catalogue="users"
            value={userId}
            onChange={(value) => updateOptions({ userId: value })}
          />
          {supportsChainFilter(report) && (
            <ChainFilterChip value={chain} onChange={(value) => updateOptions({ chain: value })} />
          )}
          {report === "answers" && (
            <ItemFilterChip
              catalogue="stores"
              value={storeId}
              onChange={(value) => updateOptions({ storeId: value })}
            />
          )}
        </ChipBar>
      </Section>
      <Section title={t("reports.range.title")}>
        <RangePresets range={options} onChange={updateOptions} />
        <RangeFields range={options} onChange={updateOptions} />
      </Section>
    </ScrollContent>
  );
}
