import Database from 'better-sqlite3';
import { readFileSync, renameSync, rmSync } from 'node:fs';

const SIDECAR_SUFFIXES = ['-wal', '-shm', '-journal'];

function encodeParameters(parameters = []) {
  return parameters.map((value) => (typeof value === 'boolean' ? Number(value) : (value ?? null)));
}

/** Opens `filePath` with better-sqlite3 behind the part of expo-sqlite's interface that the app uses. */
export function openNodeConnection(filePath) {
  let sqlite = new Database(filePath);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.prepare(sql).run(encodeParameters(parameters)),
    getAllAsync: async (sql, parameters) => sqlite.prepare(sql).all(encodeParameters(parameters)),
    getFirstAsync: async (sql, parameters) => sqlite.prepare(sql).get(encodeParameters(parameters)) ?? null,
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => void sqlite.close(),

    /** Stands in for expo-sqlite's backupDatabaseAsync. better-sqlite3 can back up only into a file. */
    async overwriteFromFile(sourcePath) {
      if (sqlite.memory) {
        sqlite.close();
        sqlite = new Database(readFileSync(sourcePath));
        return;
      }
      const source = new Database(sourcePath);
      await source.backup(filePath).finally(() => source.close());
    },
  };
}

export function createNodeDatabaseFile(filePath = ':memory:') {
  function deleteOwnFiles(suffixes) {
    for (const suffix of suffixes) rmSync(filePath + suffix, { force: true });
  }

  return {
    openConnection: async () => openNodeConnection(filePath),
    openMemoryConnection: async () => openNodeConnection(':memory:'),
    openFileConnection: async (uri) => openNodeConnection(uri),
    writeSnapshot: (connection, uri) => connection.runAsync('VACUUM INTO ?', [uri]),
    loadSnapshot: (connection, uri) => connection.overwriteFromFile(uri),
    deleteFile: async () => deleteOwnFiles(['', ...SIDECAR_SUFFIXES]),
    async replaceFile(uri) {
      deleteOwnFiles(SIDECAR_SUFFIXES);
      renameSync(uri, filePath);
    },
  };
}
