export { ZoneListScreen as default } from "@/screens/ZoneList/ZoneListScreen";
