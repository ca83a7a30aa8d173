export { ForgotPasswordScreen as default } from "@/screens/Password/ForgotPasswordScreen";
