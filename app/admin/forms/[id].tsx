export { FormEditorScreen as default } from "@/screens/FormEditor/FormEditorScreen";
