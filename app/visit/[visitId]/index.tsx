export { VisitDetailScreen as default } from "@/screens/VisitDetail/VisitDetailScreen";
