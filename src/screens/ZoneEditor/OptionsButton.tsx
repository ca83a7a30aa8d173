import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { type ReactNode, useState } from "react";

import type { Zone } from "@/api/generated";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Column } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import type { Editor } from "@/features/catalogue/useEditor";
import { useTranslation } from "@/locales/useTranslation";
import { RemoveItemButton } from "@/screens/shared/Catalogue/ItemActions";

interface Props {
  zone: Zone | null;
  editor: Editor;
  onEditCoordinates: () => void;
}

/** Opens the actions that are too rare to take space from the map. */
export function OptionsButton({ zone, editor, onEditCoordinates }: Props): ReactNode {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);

  function editCoordinates(): void {
    setSheetOpen(false);
    onEditCoordinates();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        floating
        accessibilityLabel={t("zones.options")}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <Sheet title={t("zones.options")} onClose={() => setSheetOpen(false)}>
          <Column>
            <Button
              variant="secondary"
              icon={ListOrdered}
              label={t("zones.coordinates.title")}
              onPress={editCoordinates}
            />
            {zone?.active && (
              <RemoveItemButton
                editor={editor}
                catalogue="zones"
                itemId={zone.id}
                itemName={zone.name}
                warning={t("zones.deactivationWarning")}
              />
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}
