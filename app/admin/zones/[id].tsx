export { ZoneEditorScreen as default } from "@/screens/ZoneEditor/ZoneEditorScreen";
