export { StoresScreen as default } from "@/screens/Stores/StoresScreen";
