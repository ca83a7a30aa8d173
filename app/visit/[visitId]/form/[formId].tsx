export { MetricFormScreen as default } from "@/screens/MetricForm/MetricFormScreen";
