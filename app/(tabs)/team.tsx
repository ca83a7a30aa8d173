export { TeamScreen as default } from "@/screens/Team/TeamScreen";
