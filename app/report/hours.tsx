export { PersonHoursScreen as default } from "@/screens/Reports/Attendance/HoursScreens";
