import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "src/api/generated",
  logs: { file: false },
  plugins: [
    "@hey-api/typescript",
    { name: "@hey-api/client-axios", throwOnError: true },
    { name: "@hey-api/sdk", auth: false, operations: { strategy: "single", containerName: "Api" } },
  ],
});
