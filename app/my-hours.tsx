export { MyHoursScreen as default } from "@/screens/Reports/Attendance/HoursScreens";
