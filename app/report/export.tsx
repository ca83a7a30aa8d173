export { ExportScreen as default } from "@/screens/Reports/Export/ExportScreen";
