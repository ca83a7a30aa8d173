export { UserEditorScreen as default } from "@/screens/UserEditor/UserEditorScreen";
