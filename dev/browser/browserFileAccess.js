import { getDocumentAsync } from 'expo-document-picker';

function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function decodeDataUri(uri) {
  const base64 = uri.slice(uri.indexOf(',') + 1);
  return new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]);
}

/** Creates a fileAccess stand-in that holds every file as a Blob under a `browser-file:` URI. */
export function createBrowserFileAccess() {
  const filesByUri = new Map();
  let fileCount = 0;

  function registerFile(blob, name) {
    fileCount += 1;
    const uri = `browser-file:${fileCount}`;
    filesByUri.set(uri, new File([blob], name));
    return uri;
  }

  function getFile(uri) {
    if (!filesByUri.has(uri)) throw new Error(`No file is registered under uri ${uri}`);
    return filesByUri.get(uri);
  }

  function getDescription(uri) {
    const { name, size } = getFile(uri);
    return { uri, name, size };
  }

  return {
    async pickFiles({ multiple }) {
      const result = await getDocumentAsync({ multiple, base64: false });
      return result.canceled
        ? []
        : result.assets.map(({ file }) => getDescription(registerFile(file, file.name)));
    },

    describeFile: async (uri) => getDescription(uri),

    async openReader(uri) {
      const file = getFile(uri);
      return {
        size: file.size,
        readRange: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      };
    },

    async createTemporaryFile(name) {
      const chunks = [];
      const uri = registerFile(new Blob(), name);
      return {
        uri,
        async append(bytes) {
          chunks.push(new Blob([bytes]));
        },
        async close() {
          filesByUri.set(uri, new File(chunks, name));
        },
      };
    },

    copyToTemporaryFile: async (uri, name) => registerFile(getFile(uri), name),

    async saveToPickedDirectory(uri, fileName) {
      // react-native-view-shot returns a data URI in a browser.
      downloadBlob(uri.startsWith('data:') ? decodeDataUri(uri) : getFile(uri), fileName);
      return true;
    },

    async releaseFile(uri) {
      filesByUri.delete(uri);
    },

    clearTemporaryFiles: async () => filesByUri.clear(),

    /** Not part of the adapter: on a phone, SQLite writes to the file itself. */
    overwriteFile(uri, bytes) {
      filesByUri.set(uri, new File([bytes], getFile(uri).name));
    },
  };
}
