import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Hash from "lucide-react-native/icons/hash";
import ListChecks from "lucide-react-native/icons/list-checks";
import Package from "lucide-react-native/icons/package";
import ToggleRight from "lucide-react-native/icons/toggle-right";
import Type from "lucide-react-native/icons/type";

import type { FieldType } from "@/api/generated";

export const FIELD_TYPE_ICONS: Record<FieldType, LucideIcon> = {
  number: Hash,
  text: Type,
  single_choice: CircleDot,
  multiple_choice: ListChecks,
  yes_no: ToggleRight,
  photo: Camera,
  product_list: Package,
};

export const FIELD_TYPES = Object.keys(FIELD_TYPE_ICONS) as FieldType[];
