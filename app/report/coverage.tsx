export { CoverageScreen as default } from "@/screens/Reports/Visits/CoverageScreen";
