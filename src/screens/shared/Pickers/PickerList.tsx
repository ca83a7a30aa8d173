import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";

import { ChoiceRow } from "@/components/ChoiceRow";
import { EmptyState } from "@/components/EmptyState";
import { Column } from "@/components/Layout";
import { NoMatchesState } from "@/components/NoMatchesState";
import { SearchField } from "@/components/SearchField";
import { SkeletonList } from "@/components/Skeleton";
import type { CatalogueItems } from "@/features/catalogue/catalogues";
import { openEditor } from "@/features/catalogue/navigation";
import type { CatalogueSearch } from "@/features/catalogue/useCatalogueSearch";
import { useProfile } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { CATALOGUE_ICONS } from "../Catalogue/catalogueIcons";
import { NextPageState } from "../PagedCardList";
import { QueryFallback } from "../QueryStates";
import { describeItemName, type PickableName, ROW_CONTENT_BUILDERS } from "./pickerRows";

const ADD_LABEL_KEYS = {
  users: "users.list.add",
  zones: "zones.list.add",
  stores: "storeEditor.list.add",
  products: "products.list.add",
} as const;

interface Props<Name extends PickableName> {
  catalogue: Name;
  search: CatalogueSearch<CatalogueItems[Name]>;
  role: "radio" | "checkbox";
  isChecked: (id: string) => boolean;
  onPress: (item: CatalogueItems[Name]) => void;
  header?: ReactNode;
}

/** The search field and the paged rows of a picker's sheet. */
export function PickerList<Name extends PickableName>({
  catalogue,
  search: { searchText, setSearchText, appliedQuery, pagedQuery },
  role,
  isChecked,
  onPress,
  header,
}: Props<Name>): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useProfile().user.role === "admin";
  const { query, items, loadNextPage } = pagedQuery;

  function renderEmptyState(): ReactNode {
    if (!query.data) return <QueryFallback query={query} />;
    if (query.isPlaceholderData) return <SkeletonList />;
    if (appliedQuery.search) return <NoMatchesState />;
    const addAction = { label: t(ADD_LABEL_KEYS[catalogue]), onPress: () => openEditor(catalogue) };
    return (
      <EmptyState
        icon={CATALOGUE_ICONS[catalogue]}
        title={t("manage.picker.empty.title")}
        message={t(isAdmin ? "manage.picker.empty.adminMessage" : "manage.picker.empty.message")}
        action={isAdmin ? addAction : undefined}
      />
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("common.search")}
      />
      <BottomSheetFlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ChoiceRow
            role={role}
            label={describeItemName(item, t)}
            checked={isChecked(item.id)}
            onPress={() => onPress(item)}
            {...ROW_CONTENT_BUILDERS[catalogue](item, t)}
          />
        )}
        ListHeaderComponent={<Column>{header}</Column>}
        ListEmptyComponent={<Column>{renderEmptyState()}</Column>}
        ListFooterComponent={<NextPageState pagedQuery={pagedQuery} />}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
      />
    </>
  );
}
