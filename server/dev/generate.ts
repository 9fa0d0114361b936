/** Writes the database types, openapi.json and the app's copy of the limits. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { generate, PostgresDialect } from 'kysely-codegen';
import { serverDirectory } from '../src/config.js';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { operations } from '../src/resources/index.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';

async function writeOutput(relativePath: string, content: string): Promise<void> {
  const filePath = join(serverDirectory, relativePath);
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function generateDatabaseTypes(): Promise<string> {
  const connectionString = await createTemporaryDatabase();
  const dialect = new PostgresDialect();
  const db = await dialect.introspector.connect({ connectionString, dialect });
  try {
    return await generate({
      db,
      dialect,
      camelCase: true,
      outFile: null,
      excludePattern:
        'public.(migrations|socket_io_attachments|spatial_ref_sys|geography_columns|geometry_columns)',
    });
  } finally {
    await db.destroy();
    await dropDatabase(connectionString);
  }
}

const limitsSource = await readFile(join(serverDirectory, 'src/limits.ts'), 'utf8');
await writeOutput(
  '../src/api/generated/limits.ts',
  `// Generated from server/src/limits.ts by "npm run generate". Do not edit.\n\n${limitsSource}`,
);
await writeOutput(
  'openapi.json',
  `${JSON.stringify(createOpenApiDocument(operations), null, 2)}\n`,
);
await writeOutput('src/database/generated/schema.ts', await generateDatabaseTypes());
