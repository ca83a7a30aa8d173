export { ProductEditorScreen as default } from "@/screens/ProductEditor/ProductEditorScreen";
