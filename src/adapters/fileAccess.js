import { createTemporaryFiles } from './temporaryFiles';

const PICKER_CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
const DESTINATION_EXISTS_CODE = 'ERR_DESTINATION_ALREADY_EXISTS';
const UNNAMED_FILE_LABEL = 'Shared file';

/** Returns "backup (2).db" for ("backup.db", 2). */
function getNumberedName(fileName, copyNumber) {
  return fileName.replace(/(\.[^.]*)?$/, (extension) => ` (${copyNumber})${extension}`);
}

/** Creates the file adapter over expo-document-picker and expo-file-system. */
export function createFileAccess({ DocumentPicker, FileSystem, Linking, platform }) {
  const { Directory, File, FileMode } = FileSystem;
  const temporaryFiles = createTemporaryFiles(FileSystem, platform);

  async function pickFiles({ multiple }) {
    // Providers disagree on the type of a FIT file, so the content decides, not the picker.
    const result = await DocumentPicker.getDocumentAsync({
      type: '*/*',
      multiple,
      copyToCacheDirectory: false,
    });
    return result.canceled
      ? []
      : result.assets.map(({ uri, name, size }) => ({ uri, name, size: size ?? null }));
  }

  async function describeFile(uri) {
    const { name, size } = new File(uri);
    // The last segment of a content URI is "volume:name" or an opaque identifier such as "msf:42".
    const displayName = uri.startsWith('file://') ? name : name.match(/[^:]+\.\w+$/)?.[0];
    return { uri, name: displayName ?? UNNAMED_FILE_LABEL, size };
  }

  async function copyToTemporaryFile(uri, name) {
    const destination = temporaryFiles.allocateFile(name);
    try {
      await new File(uri).copy(destination);
    } catch (error) {
      temporaryFiles.releaseFile(destination.uri);
      throw error;
    }
    return destination.uri;
  }

  // A content URI is read through a local copy. On Android, File.open rejects providers outside the
  // Storage Access Framework, and for the others garbage collection can close the descriptor mid-read.
  async function openReader(uri) {
    const copyUri = uri.startsWith('content://') ? await copyToTemporaryFile(uri, 'content') : null;
    const handle = new File(copyUri ?? uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      async readRange(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      async close() {
        handle.close();
        if (copyUri !== null) temporaryFiles.releaseFile(copyUri);
      },
    };
  }

  async function createTemporaryFile(name) {
    const file = temporaryFiles.allocateFile(name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      append: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  }

  async function pickDirectory() {
    try {
      return await Directory.pickDirectoryAsync();
    } catch (error) {
      if (PICKER_CANCELLED_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  /** Copies `file` under its own name. Resolves false when `directory` already has that name. */
  async function copyUnlessExists(file, directory) {
    // iOS reports a name conflict without an error code, and Android cannot address a child by name.
    if (platform === 'ios' && new File(directory, file.name).exists) return false;
    try {
      await file.copy(directory);
      return true;
    } catch (error) {
      if (error.code === DESTINATION_EXISTS_CODE) return false;
      throw error;
    }
  }

  async function saveToPickedDirectory(uri, fileName) {
    const directory = await pickDirectory();
    if (directory === null) return false;
    // A copy into a picked directory takes the name of its source, so the source is staged first.
    const stagedFile = new File(await copyToTemporaryFile(uri, fileName));
    try {
      for (let copyNumber = 2; !(await copyUnlessExists(stagedFile, directory)); copyNumber += 1) {
        stagedFile.rename(getNumberedName(fileName, copyNumber));
      }
    } finally {
      temporaryFiles.releaseFile(stagedFile.uri);
    }
    return true;
  }

  return {
    pickFiles,
    describeFile,
    openReader,
    createTemporaryFile,
    copyToTemporaryFile,
    saveToPickedDirectory,
    releaseFile: async (uri) => temporaryFiles.releaseFile(uri),
    // The file that the app is being opened with is retained until its import releases it.
    clearTemporaryFiles: async () => temporaryFiles.clearFiles(Linking.getLinkingURL()),
  };
}
