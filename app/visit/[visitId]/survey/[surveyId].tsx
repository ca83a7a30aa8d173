export { SurveyScreen as default } from "@/screens/Survey/SurveyScreen";
