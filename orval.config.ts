import { defineConfig } from "orval";

export default defineConfig({
  navo: {
    input: "server/openapi.json",
    output: {
      target: "mobile/api/generated/endpoints.ts",
      mode: "split",
      client: "react-query",
      httpClient: "axios",
      headers: true,
      clean: true,
      override: {
        header: () => ["Generated from server/openapi.json by `npm run generate:api`."],
        mutator: { path: "mobile/api/client.ts", name: "sendRequest" },
        query: { version: 5 },
      },
    },
  },
});
