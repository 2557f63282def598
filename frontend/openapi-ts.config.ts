import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../backend/openapi.json',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/typescript', enums: 'javascript' },
    // Every entry point of zod 4 imports all of its locales, and Metro would bundle them.
    { name: 'zod', compatibilityVersion: 3, requests: false, responses: false },
    {
      name: '@tanstack/react-query',
      // A route's tag is its topic, by which src/api/invalidation.ts finds outdated queries.
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
      mutationOptions: { meta: (operation) => ({ topics: operation.tags ?? [] }) },
    },
  ],
});
