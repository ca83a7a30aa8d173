export { GroupVisitsScreen as default } from "@/screens/Reports/Visits/GroupVisitsScreen";
