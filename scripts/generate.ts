// Writes the types that are derived: the database's from the migrations, and the API's from the routes.
import { mkdirSync, writeFileSync } from 'node:fs';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as PostgresIntrospection } from 'kysely-codegen';
import openapiTypes, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { features } from '../server/src/features';
import { openEmbedded } from '../server/src/platform/database/database';
import { createHttpServer, serveApi } from '../server/src/platform/http/http-server';
import type { Platform } from '../server/src/platform/platform';
import { migratedSnapshot } from '../server/testing/snapshot';
import { whenChanged } from './when-changed';

async function writeTableTypes(outFile: string): Promise<void> {
  const database = await openEmbedded({ snapshot: await migratedSnapshot() });
  await generate({
    db: new Kysely({ dialect: new PostgresDialect({ pool: database.pool }) }),
    dialect: new PostgresIntrospection(),
    camelCase: true,
    includePattern: 'public.*',
    typeMapping: { timestamptz: 'string', date: 'string', int8: 'number', numeric: 'number' },
    outFile,
  });
  await database.close();
}

async function writeApiTypes(): Promise<void> {
  const app = createHttpServer({ logLevel: 'silent' });
  await serveApi(app, {} as Platform, features);
  await app.ready();
  const types = await openapiTypes(app.swagger() as OpenAPI3, { defaultNonNullable: false });
  mkdirSync('contract/generated', { recursive: true });
  writeFileSync('contract/generated/api.ts', astToString(types));
}

const TABLES = 'server/generated/tables.ts';
await whenChanged(['server/migrations'], TABLES, () => writeTableTypes(TABLES));
await writeApiTypes();
