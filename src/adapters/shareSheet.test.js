import { createFakeFileLibraries } from '../../test/adapters/createFakeFileLibraries';
import { createFileAccess } from './fileAccess';
import { createShareSheet } from './shareSheet';

async function shareCapture(platform, capturePath, captureUri) {
  const libraries = createFakeFileLibraries(platform, { [`file://${capturePath}`]: [137, 80] });
  const Sharing = { shareAsync: jest.fn() };
  await createShareSheet(Sharing, createFileAccess(libraries)).shareFile(captureUri, {
    mimeType: 'image/png',
    uti: 'public.png',
    fileName: 'ride.png',
    dialogTitle: 'Share ride',
  });
  const [sharedUri, options] = Sharing.shareAsync.mock.calls[0];
  return { sharedUri, options, contentsByUri: libraries.contentsByUri };
}

describe.each([
  ['ios', '/var/app/tmp/ReactNative/1.png', ''],
  ['android', '/data/app/cache/ReactNative-snapshot-image1.png', 'file://'],
])('shareFile with a capture from %s', (platform, capturePath, scheme) => {
  test('shares a file named fileName with the given options', async () => {
    const { sharedUri, options } = await shareCapture(platform, capturePath, scheme + capturePath);
    expect(sharedUri).toMatch(/^file:\/\/.*\/ride\.png$/);
    expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Share ride' });
  });

  test('deletes the capture and keeps the shared copy for the receiver', async () => {
    const { sharedUri, contentsByUri } = await shareCapture(platform, capturePath, scheme + capturePath);
    expect(contentsByUri).toEqual({ [sharedUri]: [137, 80] });
  });
});
