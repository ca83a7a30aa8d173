export { SetPasswordScreen as default } from "@/screens/Password/SetPasswordScreen";
