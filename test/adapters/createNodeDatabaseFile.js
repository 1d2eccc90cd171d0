import Database from 'better-sqlite3';

function encodeParameters(parameters = []) {
  return parameters.map((value) => (typeof value === 'boolean' ? Number(value) : (value ?? null)));
}

/** Opens `filePath` with better-sqlite3 behind the part of expo-sqlite's interface that the app uses. */
export function openNodeConnection(filePath) {
  const sqlite = new Database(filePath);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.prepare(sql).run(encodeParameters(parameters)),
    getAllAsync: async (sql, parameters) => sqlite.prepare(sql).all(encodeParameters(parameters)),
    getFirstAsync: async (sql, parameters) => sqlite.prepare(sql).get(encodeParameters(parameters)) ?? null,
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => void sqlite.close(),
  };
}

export function createNodeDatabaseFile(filePath = ':memory:') {
  return { openConnection: async () => openNodeConnection(filePath) };
}
