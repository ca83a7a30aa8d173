export { CorrectionScreen as default } from "@/screens/Correction/CorrectionScreen";
