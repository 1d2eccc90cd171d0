import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { CARD_IMAGE_SIZE } from '../constants/shareCard';
import { loadShareCard } from '../services/activities/shareCard';
import { useServiceMutation, useServiceQuery } from './useServices';

/** The query's data is `{ activity, zoneSec, trace, averageZone }`. */
export function useShareCard(activityId) {
  return useServiceQuery(['shareCard', activityId], loadShareCard, { gcTime: 0 });
}

/** react-native-view-shot reads `width` and `height` as points on iOS, and as pixels elsewhere. */
function getCaptureSize() {
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { width: CARD_IMAGE_SIZE.width / pixelsPerUnit, height: CARD_IMAGE_SIZE.height / pixelsPerUnit };
}

async function shareCardImage({ shareSheet }, { viewRef, activity }) {
  const uri = await captureRef(viewRef, { format: 'png', ...getCaptureSize() });
  try {
    await shareSheet.shareFile(uri, {
      mimeType: 'image/png',
      uti: 'public.png',
      fileName: `formline-${activity.sport}-${activity.localDate}.png`,
      dialogTitle: 'Share your activity',
    });
  } finally {
    releaseCapture(uri);
  }
}

/** `mutate({ viewRef, activity })` captures the view as a PNG and opens the share sheet with it. */
export function useShareCardImage() {
  return useServiceMutation(shareCardImage, { errorMessage: 'Couldn’t share the card. Please try again.' });
}
