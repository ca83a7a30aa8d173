export { RouteScreen as default } from "@/screens/Route/RouteScreen";
