export { StartScreen as default } from "@/screens/Root/StartScreen";
