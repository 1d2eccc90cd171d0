const DATABASE_NAME = 'formline.db';

/** The app's SQLite file. `sqlite` is the expo-sqlite module. */
export function createDatabaseFile(sqlite) {
  return {
    openConnection: () => sqlite.openDatabaseAsync(DATABASE_NAME),
  };
}
