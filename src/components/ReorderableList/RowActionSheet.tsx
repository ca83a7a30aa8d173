import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import type { Action } from "../Banner";
import { IconTile } from "../IconTile";
import { Column } from "../Layout";
import { ListRow } from "../ListRow";
import { Sheet } from "../Sheet";

export interface RowAction extends Action {
  icon: LucideIcon;
  destructive?: boolean;
}

interface Props {
  title: string;
  actions: RowAction[];
  onClose: () => void;
}

export function RowActionSheet({ title, actions, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {actions.map(({ label, icon, destructive, onPress }) => (
          <ListRow
            key={label}
            leading={<IconTile icon={icon} tone={destructive ? "danger" : "neutral"} />}
            title={label}
            titleColor={destructive ? "danger" : "text"}
            trailing={<></>}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
