import { useLocalSearchParams } from "expo-router";
import { Fragment, type ReactNode } from "react";

import type { CatalogueItems, CatalogueName } from "@/features/catalogue/catalogues";
import { NEW_ITEM_ID } from "@/features/catalogue/navigation";
import { useEditedItem } from "@/features/catalogue/useEditedItem";
import { useTranslation } from "@/locales/useTranslation";

import { EditorFallback } from "./EditorFallback";

interface Props<Name extends CatalogueName> {
  catalogue: Name;
  /** Receives null for a new item. */
  renderEditor: (item: CatalogueItems[Name] | null) => ReactNode;
}

/** Loads the item that the route's `id` parameter names, then renders its editor. */
export function EditorLoader<Name extends CatalogueName>({
  catalogue,
  renderEditor,
}: Props<Name>): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditedItem(catalogue, id);

  if (id === NEW_ITEM_ID || query.data) {
    return <Fragment key={id}>{renderEditor(query.data ?? null)}</Fragment>;
  }
  return <EditorFallback title={t(`manage.catalogues.${catalogue}`)} query={query} />;
}
