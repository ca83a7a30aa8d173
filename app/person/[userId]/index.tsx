export { PersonDayScreen as default } from "@/screens/PersonDay/PersonDayScreen";
