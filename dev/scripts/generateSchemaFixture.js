// Writes test/fixtures/schema-v<N>.db for the current schema version. Earlier versions are left alone.
require('tsx/cjs');
const { rmSync } = require('node:fs');
const path = require('node:path');
const { SCHEMA_VERSION } = require('../../src/database/migrations');
const { createFilledContext } = require('../../test/backup/backupFixtures');

async function generateSchemaFixture() {
  const fixturePath = path.resolve('test/fixtures', `schema-v${SCHEMA_VERSION}.db`);
  const { database, databaseFile, fileAccess } = await createFilledContext();
  rmSync(fixturePath, { force: true });
  await database.runRead((connection) => databaseFile.writeSnapshot(connection, fixturePath));
  await database.close();
  await fileAccess.deleteAllFiles();
  console.log(`Wrote ${fixturePath}`);
}

generateSchemaFixture();
