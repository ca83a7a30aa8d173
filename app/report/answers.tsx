export { AnswersScreen as default } from "@/screens/Reports/Results/AnswersScreen";
