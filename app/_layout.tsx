export { CrashScreen as ErrorBoundary } from "@/screens/Root/CrashScreen";
export { RootLayout as default } from "@/screens/Root/RootLayout";
