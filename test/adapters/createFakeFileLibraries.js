// An in-memory model of the parts of expo-file-system that fileAccess uses. Its refusals and error
// codes follow the library's Swift and Kotlin sources.
import path from 'node:path';

const DIRECTORY_URIS = {
  ios: { cache: 'file:///var/app/Library/Caches/', document: 'file:///var/app/Documents/' },
  android: { cache: 'file:///data/app/cache/', document: 'file:///data/app/files/' },
};
const CANCELLED_CODES = { ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' };
const EXISTS_CODES = { ios: 'ERR_UNEXPECTED', android: 'ERR_DESTINATION_ALREADY_EXISTS' };

const createCodedError = (code) => Object.assign(new Error(code), { code });

function joinUri([base, ...names]) {
  const baseUri = (base.uri ?? base).replace(/\/$/, '');
  return [baseUri, ...names.map(encodeURIComponent)].join('/');
}

function createHandle(content) {
  return {
    offset: 0,
    size: content.length,
    readBytes(length) {
      return Uint8Array.from(content.slice(this.offset, this.offset + length));
    },
    writeBytes: (bytes) => content.push(...bytes),
    close() {},
  };
}

/** Returns createFileAccess's parameters and `contentsByUri`, a live copy of `initialContents`. */
export function createFakeFileLibraries(platform, initialContents = {}) {
  const contentsByUri = { ...initialContents };
  const listUrisUnder = (uri) => Object.keys(contentsByUri).filter((other) => other.startsWith(uri));

  class Entry {
    get name() {
      return path.posix.basename(decodeURIComponent(this.uri));
    }
    get parentDirectory() {
      return new Directory(path.posix.dirname(this.uri));
    }
  }

  class Directory extends Entry {
    static pickDirectoryAsync = jest.fn().mockRejectedValue(createCodedError(CANCELLED_CODES[platform]));

    constructor(...segments) {
      super();
      this.uri = `${joinUri(segments)}/`;
    }
    get exists() {
      return listUrisUnder(this.uri).length > 0;
    }
    create() {}
    delete() {
      listUrisUnder(this.uri).forEach((uri) => delete contentsByUri[uri]);
    }
    list() {
      const childUris = listUrisUnder(this.uri).map(
        (uri) => this.uri + uri.slice(this.uri.length).match(/^[^/]+\/?/)[0],
      );
      return [...new Set(childUris)].map((uri) => (uri.endsWith('/') ? new Directory(uri) : new File(uri)));
    }
  }

  class File extends Entry {
    constructor(...segments) {
      super();
      this.uri = joinUri(segments);
    }
    get exists() {
      return this.uri in contentsByUri;
    }
    get size() {
      return contentsByUri[this.uri].length;
    }
    create() {
      contentsByUri[this.uri] = [];
    }
    delete() {
      if (!this.exists) throw createCodedError('ERR_UNABLE_TO_DELETE');
      delete contentsByUri[this.uri];
    }
    open() {
      if (this.uri.startsWith('content://')) throw new Error(`File handle is not supported for ${this.uri}`);
      return createHandle(contentsByUri[this.uri]);
    }
    async copy(destination) {
      const target = destination instanceof Directory ? new File(destination, this.name) : destination;
      if (!this.exists) throw createCodedError('ERR_UNEXPECTED');
      if (target.exists) throw createCodedError(EXISTS_CODES[platform]);
      contentsByUri[target.uri] = [...contentsByUri[this.uri]];
    }
    rename(name) {
      const { uri } = new File(this.parentDirectory, name);
      contentsByUri[uri] = contentsByUri[this.uri];
      this.delete();
      this.uri = uri;
    }
  }

  const { cache, document } = DIRECTORY_URIS[platform];
  const Paths = { cache: new Directory(cache), document: new Directory(document) };
  return {
    platform,
    contentsByUri,
    FileSystem: { Directory, File, Paths, FileMode: { ReadOnly: 'r', WriteOnly: 'w' } },
    DocumentPicker: { getDocumentAsync: jest.fn().mockResolvedValue({ canceled: true, assets: null }) },
    Linking: { getLinkingURL: jest.fn(() => null) },
  };
}
