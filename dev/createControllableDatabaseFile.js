const GATED_METHODS = ['execAsync', 'getAllAsync', 'getFirstAsync'];

/**
 * Wraps `databaseFile` so that `setState` controls the app's connection: 'slow' blocks every query and
 * transaction until the next state, 'failing' rejects them, 'full' rejects only transactions, and 'normal' runs them.
 */
export function createControllableDatabaseFile(databaseFile) {
  let state = 'normal';
  let stateChange = Promise.resolve();
  let notifyStateChange = () => {};

  function setState(nextState) {
    state = nextState;
    notifyStateChange();
    stateChange = new Promise((resolve) => (notifyStateChange = resolve));
  }

  async function openConnection() {
    const connection = await databaseFile.openConnection();
    for (const methodName of GATED_METHODS) {
      const method = connection[methodName].bind(connection);
      connection[methodName] = async (...parameters) => {
        while (state === 'slow') await stateChange;
        // Every transaction begins with execAsync.
        if (state === 'failing' || (state === 'full' && methodName === 'execAsync'))
          throw new Error(`${methodName} rejected: the database state is '${state}'`);
        return method(...parameters);
      };
    }
    return connection;
  }

  return { databaseFile: { ...databaseFile, openConnection }, setState };
}
