const UNINTERCEPTED_METHODS = ['isInTransactionAsync', 'closeAsync'];

function interceptConnection(connection, beforeStatement) {
  const methods = Object.entries(connection)
    .filter(([name]) => !UNINTERCEPTED_METHODS.includes(name))
    .map(([name, method]) => [
      name,
      async (sql, parameters) => {
        await beforeStatement(sql, connection);
        return method(sql, parameters);
      },
    ]);
  return { ...connection, ...Object.fromEntries(methods) };
}

/**
 * Returns `adapters` whose connections await `beforeStatement(sql, connection)` before each statement.
 * When it throws, the statement rejects without running.
 */
export function interceptStatements(adapters, beforeStatement) {
  const { openConnection, openFileConnection } = adapters.databaseFile;
  return {
    ...adapters,
    databaseFile: {
      ...adapters.databaseFile,
      openConnection: async () => interceptConnection(await openConnection(), beforeStatement),
      openFileConnection: async (uri) => interceptConnection(await openFileConnection(uri), beforeStatement),
    },
  };
}
