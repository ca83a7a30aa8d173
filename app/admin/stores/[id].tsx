export { StoreEditorScreen as default } from "@/screens/StoreEditor/StoreEditorScreen";
