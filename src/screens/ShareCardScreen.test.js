import { screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { addActivity } from '../../test/createTestContext';
import { pressButton } from '../../test/formActions';
import { openActivitiesTab } from '../../test/openActivitiesTab';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/tmp/ReactNative/capture.png'),
  releaseCapture: jest.fn(),
}));

async function openShareCard() {
  const ride = { avgPowerW: 250, avgHr: 150, distanceM: 32_100, notes: 'Knee pain' };
  const context = await openActivitiesTab((seedContext) => addActivity(seedContext, ride));
  await pressButton(/^Morning ride/);
  await pressButton('Share card');
  return context;
}

beforeEach(() => jest.clearAllMocks());

test('the card has the sport, date, distance, duration, TSS, IF and averages', async () => {
  await openShareCard();
  const label =
    'Share card: Ride · Monday 11 January 2027 · 32.1 km · 1:00:00 · TSS 100 · IF 1.00 · Avg power 250 W · Avg HR 150 bpm';
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('Share hands the capture to the share sheet as a PNG', async () => {
  const { shareSheet } = await openShareCard();
  await pressButton('Share');
  await waitFor(() => expect(releaseCapture).toHaveBeenCalled());
  expect(shareSheet.sharedFiles).toMatchObject([
    { uri: '/tmp/ReactNative/capture.png', mimeType: 'image/png', fileName: 'formline-ride-2027-01-11.png' },
  ]);
});

test('the capture size is 1080 px in the unit of the platform', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await openShareCard();
  await pressButton('Share');
  const expectedSize = { ios: { width: 360, height: 450 }, android: { width: 1080, height: 1350 } };
  expect(captureRef.mock.calls[0][1]).toEqual({ format: 'png', ...expectedSize[Platform.OS] });
});

test('a failed share is reported and releases the capture', async () => {
  const { shareSheet } = await openShareCard();
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('No space left on device'));
  await pressButton('Share');
  expect(await screen.findByText('Couldn’t share the card. Please try again.')).toBeOnTheScreen();
  expect(releaseCapture).toHaveBeenCalledWith('/tmp/ReactNative/capture.png');
});
