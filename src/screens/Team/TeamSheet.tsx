import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useRef } from "react";
import { Keyboard, StyleSheet } from "react-native";

import type { TeamMember } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/Layout";
import { SearchField } from "@/components/SearchField";
import { SheetBackground, SheetHandle } from "@/components/SheetParts";
import { Text } from "@/components/Text";
import { InsideSheetContext } from "@/components/TextInput";
import { useBackHandler } from "@/components/useBackHandler";
import type { StatusContext } from "@/features/team/memberStatus";
import { useTranslation } from "@/locales/useTranslation";
import { openPersonDay } from "@/screens/shared/links";
import { LiveModeBadge } from "@/screens/shared/LiveModeBadge";
import { StaleDataBanner } from "@/screens/shared/QueryStates";
import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";

import { MemberRow } from "./MemberRow";
import { useTeamLayout } from "./useTeamLayout";

/** In screen heights. FlatList's default of 21 would mount most of a large team. */
const RENDER_WINDOW_SIZE = 5;

interface Props {
  members: TeamMember[];
  statusContext: StatusContext;
  query: UseQueryResult;
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (searchText: string | null) => void;
  onClearFilter: () => void;
}

function openMember(userId: string): void {
  Keyboard.dismiss();
  openPersonDay(userId);
}

export function TeamSheet({
  members,
  statusContext,
  query,
  searchText,
  onSearchTextChange,
  onClearFilter,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { sheet } = useTeamLayout();
  const sheetRef = useRef<BottomSheet>(null);

  function openSearch(): void {
    onSearchTextChange("");
    sheetRef.current?.expand();
  }

  function closeSearch(): void {
    onSearchTextChange(null);
    sheetRef.current?.snapToIndex(sheet.index);
  }

  function showEveryone(): void {
    closeSearch();
    onClearFilter();
  }

  useBackHandler(closeSearch, useIsFocused() && searchText !== null);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      keyboardBehavior="extend"
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...sheet}
    >
      {searchText === null ? (
        <Row gap="xs" style={[styles.header, styles.titleHeader]}>
          <Column fill>
            <Text role="heading" variant="heading" numberOfLines={1}>
              {t("team.title")}
            </Text>
          </Column>
          <LiveModeBadge error={query.error} />
          <IconButton icon={Search} accessibilityLabel={t("team.search")} onPress={openSearch} />
        </Row>
      ) : (
        <Row gap="md" style={styles.header}>
          <Column fill>
            <InsideSheetContext value>
              <SearchField
                autoFocus
                value={searchText}
                onChangeText={onSearchTextChange}
                placeholder={t("team.searchPlaceholder")}
              />
            </InsideSheetContext>
          </Column>
          <Button compact variant="link" label={t("common.cancel")} onPress={closeSearch} />
        </Row>
      )}
      <BottomSheetFlatList
        data={members}
        keyExtractor={(member) => member.userId}
        renderItem={({ item }) => (
          <MemberRow member={item} statusContext={statusContext} onPress={openMember} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<StaleDataBanner query={query} />}
        ListEmptyComponent={
          <Banner
            tone="neutral"
            icon={SearchX}
            title={t("team.noMatches")}
            action={{ label: t("team.showEveryone"), onPress: showEveryone }}
          />
        }
        windowSize={RENDER_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  titleHeader: { paddingRight: SPACING.sm, paddingBottom: 0 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
