export { VisitScreen as default } from "@/screens/Visit/VisitScreen";
