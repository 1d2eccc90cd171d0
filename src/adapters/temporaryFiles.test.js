import { createFakeFileLibraries } from '../../test/adapters/createFakeFileLibraries';
import { createTemporaryFiles } from './temporaryFiles';

const IOS_DATABASE_URI = 'file:///var/app/Documents/SQLite/formline.db';
const IOS_INBOX_URI = 'file:///var/app/Documents/Inbox/My%20ride.fit';
const IOS_PICKER_URI = 'file:///var/app/tmp/com.formline.app-Inbox/export.zip';
const IOS_CAPTURE_URI = 'file:///var/app/tmp/ReactNative/1.png';
const ANDROID_CAPTURE_URI = 'file:///data/app/cache/ReactNative-snapshot-image1.png';

function setUpTemporaryFiles(platform, uris) {
  const initialContents = Object.fromEntries(uris.map((uri) => [uri, []]));
  const { FileSystem, contentsByUri } = createFakeFileLibraries(platform, initialContents);
  return { ...createTemporaryFiles(FileSystem, platform), listUris: () => Object.keys(contentsByUri) };
}

describe('releaseFile', () => {
  test.each([
    ['ios', IOS_INBOX_URI],
    ['ios', IOS_PICKER_URI],
    ['ios', 'file:///private/var/app/Documents/Inbox/ride.fit'],
    ['ios', IOS_CAPTURE_URI],
    ['android', ANDROID_CAPTURE_URI],
    ['android', 'file:///storage/emulated/0/Android/data/app/cache/ReactNative-snapshot-image2.png'],
  ])('on %s deletes %s', (platform, uri) => {
    const { releaseFile, listUris } = setUpTemporaryFiles(platform, [uri]);
    releaseFile(uri);
    expect(listUris()).toEqual([]);
  });

  test.each([
    ['ios', IOS_DATABASE_URI],
    ['ios', 'file:///var/shared/Documents/Inbox/ride.fit'],
    ['ios', 'file:///var/app/Documents/Inbox/..%2FSQLite%2Fformline.db'],
    ['android', 'content://downloads/document/42'],
    ['android', 'file:///storage/emulated/0/Download/ride.fit'],
    ['android', 'file:///data/app/cache/temporary/..%2F..%2Ffiles%2FSQLite%2Fformline.db'],
  ])('on %s keeps %s', (platform, uri) => {
    const { releaseFile, listUris } = setUpTemporaryFiles(platform, [uri]);
    releaseFile(uri);
    expect(listUris()).toEqual([uri]);
  });

  test('deletes an allocated file with its sidecars and keeps other allocated files', () => {
    const uris = ['1-1/restore.db', '1-1/restore.db-wal', '1-2/inner.zip'].map(
      (relativePath) => `file:///data/app/cache/temporary/${relativePath}`,
    );
    const { releaseFile, listUris } = setUpTemporaryFiles('android', uris);
    releaseFile(uris[0]);
    expect(listUris()).toEqual(['file:///data/app/cache/temporary/1-2/inner.zip']);
  });

  test('accepts a file that is already deleted', () => {
    const { releaseFile } = setUpTemporaryFiles('ios', []);
    expect(() => releaseFile(IOS_INBOX_URI)).not.toThrow();
  });
});

describe('clearFiles', () => {
  test('on iOS deletes allocated files, picker copies, Inbox copies and captures only', () => {
    const uris = [IOS_DATABASE_URI, IOS_INBOX_URI, IOS_PICKER_URI, IOS_CAPTURE_URI];
    const { allocateFile, clearFiles, listUris } = setUpTemporaryFiles('ios', uris);
    allocateFile('inner.zip').create();
    clearFiles(null);
    expect(listUris()).toEqual([IOS_DATABASE_URI]);
  });

  test('on Android deletes allocated files and captures only', () => {
    const fontUri = 'file:///data/app/cache/font.ttf';
    const { allocateFile, clearFiles, listUris } = setUpTemporaryFiles('android', [
      fontUri,
      ANDROID_CAPTURE_URI,
    ]);
    allocateFile('inner.zip').create();
    clearFiles('formline://privacy');
    expect(listUris()).toEqual([fontUri]);
  });

  test('keeps the Inbox file that the app is being opened with', () => {
    const { clearFiles, listUris } = setUpTemporaryFiles('ios', [
      IOS_INBOX_URI,
      'file:///var/app/Documents/Inbox/old.fit',
    ]);
    clearFiles('file:///private/var/app/Documents/Inbox/My%20ride.fit');
    expect(listUris()).toEqual([IOS_INBOX_URI]);
  });
});
