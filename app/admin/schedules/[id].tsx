export { ScheduleEditorScreen as default } from "@/screens/ScheduleEditor/ScheduleEditorScreen";
