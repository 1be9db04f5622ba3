import { defineConfig } from "@hey-api/openapi-ts";

// Paths are relative to the repository root, where `npm run generate:api` runs.
export default defineConfig({
  input: "./apps/api/openapi.json",
  output: "./apps/mobile/lib/api/generated",
  parser: { pagination: { keywords: ["cursor"] } },
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true, baseUrl: false },
    { name: "@tanstack/react-query", queryKeys: { tags: true }, infiniteQueryKeys: { tags: true } },
  ],
});
