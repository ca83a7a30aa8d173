export { ChangePasswordScreen as default } from "@/screens/Password/ChangePasswordScreen";
