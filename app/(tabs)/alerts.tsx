export { AlertsScreen as default } from "@/screens/Alerts/AlertsScreen";
