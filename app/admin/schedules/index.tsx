export { ScheduleListScreen as default } from "@/screens/ScheduleList/ScheduleListScreen";
