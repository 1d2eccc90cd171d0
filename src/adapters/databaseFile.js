export const DATABASE_NAME = 'formline.db';
// expo-sqlite's deleteDatabaseAsync leaves these behind, and SQLite would apply them to a new file.
const SIDECAR_SUFFIXES = ['-wal', '-shm', '-journal'];
// Without this, expo-sqlite shares one connection between all callers that name the same path, and on
// Android the garbage collection of one caller's object breaks it for the others. App opens its file again
// whenever Android recreates the activity, such as after a change of text size.
const UNSHARED = { useNewConnection: true };

/** The app's SQLite file, over expo-sqlite and expo-file-system. Each `uri` is a temporary file's. */
export function createDatabaseFile(sqlite, { File }) {
  const getOwnFile = (suffix = '') =>
    new File(`file://${sqlite.defaultDatabaseDirectory}`, DATABASE_NAME + suffix);

  function deleteOwnFiles(suffixes) {
    for (const file of suffixes.map((suffix) => getOwnFile(suffix))) if (file.exists) file.delete();
  }

  function openFileConnection(uri) {
    const nameIndex = uri.lastIndexOf('/') + 1;
    return sqlite.openDatabaseAsync(uri.slice(nameIndex), UNSHARED, uri.slice(0, nameIndex));
  }

  return {
    openConnection: () => sqlite.openDatabaseAsync(DATABASE_NAME, UNSHARED),
    openMemoryConnection: () => sqlite.openDatabaseAsync(':memory:', UNSHARED),
    openFileConnection,

    /** Writes the database of `connection`, without its deleted rows, into the empty file `uri`. */
    async writeSnapshot(connection, uri) {
      // SQL takes a path: this build of SQLite does not interpret URIs.
      await connection.runAsync('VACUUM INTO ?', [decodeURIComponent(uri.replace('file://', ''))]);
    },

    /** Overwrites the database of `connection` with the file `uri`, in one transaction. */
    async loadSnapshot(connection, uri) {
      const sourceDatabase = await openFileConnection(uri);
      try {
        await sqlite.backupDatabaseAsync({ sourceDatabase, destDatabase: connection });
      } finally {
        await sourceDatabase.closeAsync();
      }
    },

    /** Moves the file `uri` over the app's file, which must not be open. */
    async replaceFile(uri) {
      deleteOwnFiles(SIDECAR_SUFFIXES);
      await new File(uri).move(getOwnFile(), { overwrite: true });
    },

    /** Deletes the app's file, which must not be open. */
    deleteFile: async () => deleteOwnFiles(['', ...SIDECAR_SUFFIXES]),
  };
}
