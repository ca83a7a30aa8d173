export { UnsentRecordsScreen as default } from "@/screens/UnsentRecords/UnsentRecordsScreen";
