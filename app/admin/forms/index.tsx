export { FormListScreen as default } from "@/screens/FormList/FormListScreen";
