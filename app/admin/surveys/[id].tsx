export { SurveyEditorScreen as default } from "@/screens/SurveyEditor/SurveyEditorScreen";
