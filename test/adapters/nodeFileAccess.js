import { constants, existsSync, mkdirSync, mkdtempSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { copyFile, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/**
 * Creates a fileAccess stand-in over real files, in which a URI is a file path. Besides the adapter's
 * interface it has controls for tests. A picker with no queued result behaves as cancelled.
 */
export function createNodeFileAccess() {
  const queuedFileSelections = [];
  const queuedDirectories = [];
  let rootDirectory = null;

  // The root is created on first use, so that tests without files leave nothing behind.
  function createUniqueDirectory(kind) {
    rootDirectory ??= mkdtempSync(path.join(tmpdir(), 'formline-'));
    mkdirSync(path.join(rootDirectory, kind), { recursive: true });
    return mkdtempSync(path.join(rootDirectory, kind, path.sep));
  }

  function listTemporaryFiles() {
    if (rootDirectory === null || !existsSync(path.join(rootDirectory, 'temporary'))) return [];
    return readdirSync(path.join(rootDirectory, 'temporary'), { recursive: true })
      .map((relativePath) => path.join(rootDirectory, 'temporary', relativePath))
      .filter((uri) => statSync(uri).isFile());
  }

  const getDescription = (uri) => ({ uri, name: path.basename(uri), size: statSync(uri).size });

  async function releaseFile(uri) {
    const isTemporary = rootDirectory !== null && uri.startsWith(path.join(rootDirectory, 'temporary'));
    if (isTemporary) await rm(path.dirname(uri), { recursive: true, force: true });
  }

  const adapter = {
    pickFiles: async () => queuedFileSelections.shift() ?? [],
    describeFile: async (uri) => getDescription(uri.startsWith('file://') ? fileURLToPath(uri) : uri),
    releaseFile,

    async openReader(uri) {
      const handle = await open(uri, 'r');
      const { size } = await handle.stat();
      return {
        size,
        async readRange(offset, length) {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
          await handle.read(bytes, 0, bytes.length, offset);
          return bytes;
        },
        close: () => handle.close(),
      };
    },

    async createTemporaryFile(name) {
      const uri = path.join(createUniqueDirectory('temporary'), name);
      const handle = await open(uri, 'a');
      return { uri, append: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },

    async copyToTemporaryFile(uri, name) {
      const copyUri = path.join(createUniqueDirectory('temporary'), name);
      await copyFile(uri, copyUri);
      return copyUri;
    },

    async saveToPickedDirectory(uri, fileName) {
      const directory = queuedDirectories.shift();
      if (directory === undefined) return false;
      await copyFile(uri, path.join(directory, fileName), constants.COPYFILE_EXCL);
      return true;
    },

    async clearTemporaryFiles() {
      await Promise.all(listTemporaryFiles().map(releaseFile));
    },
  };

  const controls = {
    /** Writes a file that belongs to the athlete and returns its `{ uri, name, size }`. */
    writeOriginalFile(name, bytes) {
      const uri = path.join(createUniqueDirectory('originals'), name);
      writeFileSync(uri, bytes);
      return getDescription(uri);
    },

    /** Sets the `[{ uri, name, size }]` that the next pickFiles call resolves. */
    queuePickedFiles(files) {
      queuedFileSelections.push(files);
    },

    /** Makes the next saveToPickedDirectory call pick a new empty directory, and returns its path. */
    queuePickedDirectory() {
      queuedDirectories.push(createUniqueDirectory('originals'));
      return queuedDirectories.at(-1);
    },

    listTemporaryFiles,

    /** Deletes every file that this instance created. */
    async deleteAllFiles() {
      if (rootDirectory !== null) await rm(rootDirectory, { recursive: true, force: true });
      rootDirectory = null;
    },
  };

  return { ...adapter, ...controls };
}
