export { SurveyListScreen as default } from "@/screens/SurveyList/SurveyListScreen";
