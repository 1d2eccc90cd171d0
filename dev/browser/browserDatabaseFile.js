import * as SQLite from 'expo-sqlite';
import { DATABASE_NAME } from '../../src/adapters/databaseFile';

/** Adapts `deviceDatabaseFile` to a browser, where SQLite reaches the files of `fileAccess` only as bytes. */
export function createBrowserDatabaseFile(deviceDatabaseFile, fileAccess) {
  async function deserializeFile(uri) {
    const reader = await fileAccess.openReader(uri);
    return SQLite.deserializeDatabaseAsync(await reader.readRange(0, reader.size));
  }

  async function writeSnapshot(connection, uri) {
    fileAccess.overwriteFile(uri, await connection.serializeAsync());
  }

  async function openFileConnection(uri) {
    const connection = await deserializeFile(uri);
    const closeConnection = connection.closeAsync.bind(connection);
    connection.closeAsync = async () => {
      // A damaged database cannot be serialized, and is not read again.
      await Promise.allSettled([writeSnapshot(connection, uri)]);
      await closeConnection();
    };
    return connection;
  }

  async function loadSnapshot(connection, uri) {
    const sourceDatabase = await deserializeFile(uri);
    await SQLite.backupDatabaseAsync({ sourceDatabase, destDatabase: connection });
    await sourceDatabase.closeAsync();
  }

  const deleteFile = () => SQLite.deleteDatabaseAsync(DATABASE_NAME);

  async function replaceFile(uri) {
    await deleteFile();
    const connection = await deviceDatabaseFile.openConnection();
    await loadSnapshot(connection, uri);
    await connection.closeAsync();
  }

  return { ...deviceDatabaseFile, openFileConnection, writeSnapshot, loadSnapshot, replaceFile, deleteFile };
}
