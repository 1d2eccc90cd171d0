import { Platform } from 'react-native';

import { createFakeFileLibraries } from '../../test/adapters/createFakeFileLibraries';
import { createFileAccess } from './fileAccess';

const LOCAL_URI = 'file:///storage/ride.fit';
const CONTENT_URI = 'content://mail/attachments/42';
const PICKED_DIRECTORY_URI = Platform.select({ ios: 'file:///drive/', android: 'content://drive/tree/' });

function setUpFileAccess(initialContents) {
  const libraries = createFakeFileLibraries(Platform.OS, initialContents);
  return { ...libraries, fileAccess: createFileAccess(libraries) };
}

describe('pickFiles', () => {
  test('resolves an empty list when the picker is cancelled', async () => {
    const { fileAccess } = setUpFileAccess();
    expect(await fileAccess.pickFiles({ multiple: true })).toEqual([]);
  });

  test('offers every file type and makes no cache copy', async () => {
    const { fileAccess, DocumentPicker } = setUpFileAccess();
    await fileAccess.pickFiles({ multiple: true });
    expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  test('resolves uri, name and size, with null for a size that the provider omits', async () => {
    const { fileAccess, DocumentPicker } = setUpFileAccess();
    DocumentPicker.getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [
        { uri: LOCAL_URI, name: 'ride.fit', size: 3, mimeType: 'application/octet-stream' },
        { uri: CONTENT_URI, name: 'run.fit' },
      ],
    });
    expect(await fileAccess.pickFiles({ multiple: true })).toEqual([
      { uri: LOCAL_URI, name: 'ride.fit', size: 3 },
      { uri: CONTENT_URI, name: 'run.fit', size: null },
    ]);
  });
});

describe('describeFile', () => {
  test.each([
    ['file:///Inbox/Ride%2008%3A14.fit', 'Ride 08:14.fit'],
    ['content://storage/document/primary%3ADownload%2Fexport.zip', 'export.zip'],
    ['content://storage/document/primary%3Aride.fit.gz', 'ride.fit.gz'],
    ['content://downloads/document/msf%3A42', 'Shared file'],
  ])('names %s "%s"', async (uri, expectedName) => {
    const { fileAccess } = setUpFileAccess({ [uri]: [1, 2] });
    expect(await fileAccess.describeFile(uri)).toEqual({ uri, name: expectedName, size: 2 });
  });
});

describe('openReader', () => {
  test.each([LOCAL_URI, CONTENT_URI])('reads ranges of %s in any order', async (uri) => {
    const { fileAccess } = setUpFileAccess({ [uri]: [10, 11, 12, 13, 14] });
    const reader = await fileAccess.openReader(uri);
    expect(reader.size).toBe(5);
    expect(await reader.readRange(3, 2)).toEqual(Uint8Array.of(13, 14));
    expect(await reader.readRange(0, 1)).toEqual(Uint8Array.of(10));
  });

  test.each([LOCAL_URI, CONTENT_URI])('leaves only the original %s after close', async (uri) => {
    const { fileAccess, contentsByUri } = setUpFileAccess({ [uri]: [1] });
    const reader = await fileAccess.openReader(uri);
    await reader.close();
    expect(contentsByUri).toEqual({ [uri]: [1] });
  });

  test('rejects when a content URI is no longer readable', async () => {
    const { fileAccess } = setUpFileAccess();
    await expect(fileAccess.openReader(CONTENT_URI)).rejects.toThrow('ERR_UNEXPECTED');
  });
});

describe('createTemporaryFile', () => {
  test('appends chunks in order', async () => {
    const { fileAccess, contentsByUri } = setUpFileAccess();
    const file = await fileAccess.createTemporaryFile('inner.zip');
    await file.append(Uint8Array.of(1, 2));
    await file.append(Uint8Array.of(3));
    await file.close();
    expect(contentsByUri[file.uri]).toEqual([1, 2, 3]);
  });

  test('returns a different URI for each call with one name', async () => {
    const { fileAccess } = setUpFileAccess();
    const firstFile = await fileAccess.createTemporaryFile('inner.zip');
    const secondFile = await fileAccess.createTemporaryFile('inner.zip');
    expect(firstFile.uri).not.toBe(secondFile.uri);
  });
});

describe('saveToPickedDirectory', () => {
  function setUpPickedDirectory(directoryContents) {
    const setup = setUpFileAccess({ [LOCAL_URI]: [7], ...directoryContents });
    const { Directory } = setup.FileSystem;
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory(PICKED_DIRECTORY_URI));
    return setup;
  }

  test('copies the file under fileName and leaves no staged copy', async () => {
    const { fileAccess, contentsByUri } = setUpPickedDirectory();
    expect(await fileAccess.saveToPickedDirectory(LOCAL_URI, 'backup.db')).toBe(true);
    expect(contentsByUri).toEqual({ [LOCAL_URI]: [7], [`${PICKED_DIRECTORY_URI}backup.db`]: [7] });
  });

  test('numbers the copy instead of overwriting existing files', async () => {
    const existingContents = {
      [`${PICKED_DIRECTORY_URI}backup.db`]: [1],
      [`${PICKED_DIRECTORY_URI}backup%20(2).db`]: [2],
    };
    const { fileAccess, contentsByUri } = setUpPickedDirectory(existingContents);
    await fileAccess.saveToPickedDirectory(LOCAL_URI, 'backup.db');
    expect(contentsByUri).toEqual({
      ...existingContents,
      [LOCAL_URI]: [7],
      [`${PICKED_DIRECTORY_URI}backup%20(3).db`]: [7],
    });
  });

  test('resolves false when the picker is cancelled', async () => {
    const { fileAccess } = setUpFileAccess({ [LOCAL_URI]: [7] });
    expect(await fileAccess.saveToPickedDirectory(LOCAL_URI, 'backup.db')).toBe(false);
  });

  test('rejects when the picker fails for another reason', async () => {
    const { fileAccess, FileSystem } = setUpFileAccess({ [LOCAL_URI]: [7] });
    FileSystem.Directory.pickDirectoryAsync.mockRejectedValue(new Error('No view controller'));
    await expect(fileAccess.saveToPickedDirectory(LOCAL_URI, 'backup.db')).rejects.toThrow(
      'No view controller',
    );
  });

  test('rejects and leaves no staged copy when the directory refuses the write', async () => {
    const { fileAccess, FileSystem, contentsByUri } = setUpPickedDirectory();
    const { prototype } = FileSystem.File;
    const stageCopy = prototype.copy;
    jest
      .spyOn(prototype, 'copy')
      .mockImplementationOnce(stageCopy)
      .mockRejectedValueOnce(new Error('No space'));
    await expect(fileAccess.saveToPickedDirectory(LOCAL_URI, 'backup.db')).rejects.toThrow('No space');
    expect(contentsByUri).toEqual({ [LOCAL_URI]: [7] });
  });
});
