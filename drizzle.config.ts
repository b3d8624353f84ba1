import {defineConfig} from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './server/features/*/*[tT]ables.ts',
  out: './server/database/migrations',
});
