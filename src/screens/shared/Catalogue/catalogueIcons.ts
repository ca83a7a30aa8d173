import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Hexagon from "lucide-react-native/icons/hexagon";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Package from "lucide-react-native/icons/package";
import Store from "lucide-react-native/icons/store";
import Users from "lucide-react-native/icons/users";

import type { CatalogueName } from "@/features/catalogue/catalogues";

export const CATALOGUE_ICONS: Record<CatalogueName, LucideIcon> = {
  users: Users,
  zones: Hexagon,
  stores: Store,
  schedules: CalendarDays,
  products: Package,
  forms: ClipboardList,
  surveys: MessageSquareText,
};
