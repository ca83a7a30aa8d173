export { AttendanceScreen as default } from "@/screens/Attendance/AttendanceScreen";
