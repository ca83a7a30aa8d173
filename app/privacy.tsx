export { PrivacyScreen as default } from "@/screens/Privacy/PrivacyScreen";
