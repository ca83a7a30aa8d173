export { OrganisationSettingsScreen as default } from "@/screens/OrganisationSettings/OrganisationSettingsScreen";
