export { LocationDisclosureScreen as default } from "@/screens/LocationDisclosure/LocationDisclosureScreen";
