import Archive from "lucide-react-native/icons/archive";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";

import type { ImportResourceType } from "@/api/generated";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { StackHeader } from "@/components/Header";
import { NoMatchesState } from "@/components/NoMatchesState";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SkeletonList } from "@/components/Skeleton";
import {
  type CatalogueItems,
  type CatalogueName,
  supportsDeactivation,
} from "@/features/catalogue/catalogues";
import { openEditor, openImport } from "@/features/catalogue/navigation";
import { useCatalogueSearch } from "@/features/catalogue/useCatalogueSearch";
import { useTranslation } from "@/locales/useTranslation";

import { PagedCardList } from "../PagedCardList";
import { CATALOGUE_ICONS } from "./catalogueIcons";

const STATUSES = ["active", "deactivated"] as const;

interface Props<Name extends CatalogueName> {
  catalogue: Name;
  searchPlaceholder: string;
  addLabel: string;
  /** Shown while nothing is set up. */
  emptyTitle: string;
  emptyMessage: string;
  /** Adds an Import action to the header. */
  importType?: ImportResourceType;
  renderRow: (item: CatalogueItems[Name], openItem: () => void) => ReactNode;
}

/** An admin's searchable list, from which items are added and opened. */
export function CatalogueListScreen<Name extends CatalogueName>({
  catalogue,
  searchPlaceholder,
  addLabel,
  emptyTitle,
  emptyMessage,
  importType,
  renderRow,
}: Props<Name>): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>("active");
  const hasStatus = supportsDeactivation(catalogue);
  const { searchText, setSearchText, appliedQuery, pagedQuery } = useCatalogueSearch(
    catalogue,
    hasStatus ? { active: status === "active" } : {},
  );

  function renderEmptyState(): ReactNode {
    if (pagedQuery.query.isPlaceholderData) return <SkeletonList />;
    if (appliedQuery.search) {
      const action = { label: t("common.clearSearch"), onPress: () => setSearchText("") };
      return <NoMatchesState action={action} />;
    }
    if (status === "deactivated") {
      return (
        <EmptyState
          icon={Archive}
          tone="neutral"
          title={t("manage.list.noneDeactivated.title")}
          message={t("manage.list.noneDeactivated.message")}
        />
      );
    }
    return (
      <EmptyState icon={CATALOGUE_ICONS[catalogue]} title={emptyTitle} message={emptyMessage} />
    );
  }

  const importButton = importType && (
    <Button
      variant="link"
      compact
      label={t("manage.list.import")}
      onPress={() => openImport(importType)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t(`manage.catalogues.${catalogue}`)} trailing={importButton} />}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={searchPlaceholder}
          />
          {hasStatus && (
            <SegmentedControl
              segments={STATUSES.map((value) => ({ value, label: t(`manage.list.${value}`) }))}
              value={status}
              onChange={setStatus}
            />
          )}
        </>
      }
      footer={<Button icon={Plus} label={addLabel} onPress={() => openEditor(catalogue)} />}
    >
      <PagedCardList
        pagedQuery={pagedQuery}
        getKey={(item) => item.id}
        renderRow={(item) => renderRow(item, () => openEditor(catalogue, item.id))}
        empty={renderEmptyState()}
        scrollResetKey={`${status} ${appliedQuery.search}`}
      />
    </Screen>
  );
}
