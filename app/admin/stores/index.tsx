export { StoreListScreen as default } from "@/screens/StoreList/StoreListScreen";
