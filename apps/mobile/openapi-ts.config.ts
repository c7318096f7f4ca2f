import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.yaml',
  output: { path: 'src/api/generated', entryFile: false },
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
});
