export { StoreDetailScreen as default } from "@/screens/StoreDetail/StoreDetailScreen";
