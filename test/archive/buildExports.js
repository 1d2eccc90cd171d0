// Generates training histories, and account exports in the layouts of Garmin Connect and Strava.
import { gzipSync } from 'node:zlib';
import { addDays } from 'date-fns';
import { buildFitFile } from '../fit/buildFitFile';
import { buildZipFile } from './buildZipFile';

export const GPX_TEXT = '<?xml version="1.0"?><gpx version="1.1"><trk><trkseg/></trk></gpx>';
const TCX_TEXT = '<?xml version="1.0"?><TrainingCenterDatabase/>';
const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100', 'hex');

/** Returns FIT files, one every `intervalDays` from `firstStart`: two rides, then a run, and so on. */
export function buildHistory({ count, firstStart, intervalDays, durationSec = 90, getFtp }) {
  return Array.from({ length: count }, (_, index) =>
    buildFitFile({
      startAt: addDays(firstStart, index * intervalDays),
      durationSec,
      hr: 130 + (index % 30),
      ...(index % 3 === 2
        ? { sport: 'run', speedMps: 3 }
        : { powerW: 150 + (index % 100), ftpW: getFtp?.(index) }),
    }),
  );
}

/** Puts `fitFiles` in two nested ZIPs, one stored and one deflated, each beside two monitoring files. */
export function buildGarminExport(fitFiles) {
  const parts = [[], []];
  for (const [index, bytes] of fitFiles.entries()) {
    const fileTypes = ['monitoring', 'settings'];
    parts[index % 2].push(
      { path: `athlete_${index}0.fit`, bytes },
      ...fileTypes.map((fileType, typeIndex) => ({
        path: `athlete_${index}${typeIndex + 1}.fit`,
        bytes: buildFitFile({ fileType, serialNumber: index + 1 }),
      })),
    );
  }
  const options = { hasDataDescriptors: true };
  const partEntries = parts.map((entries, index) => ({
    path: `DI_CONNECT/DI-Connect-Uploaded-Files/UploadedFiles_0-_Part${index + 1}.zip`,
    bytes: buildZipFile(entries, options),
    isStored: index === 0,
  }));
  const profileEntry = { path: 'DI_CONNECT/DI-Connect-User/user_profile.json', bytes: '{"gender":null}' };
  return buildZipFile([{ path: 'DI_CONNECT/' }, profileEntry, ...partEntries], options);
}

/** Puts `fitFiles`, gzipped, beside one GPX and one TCX activity, a GPX route, a photo and a CSV file. */
export function buildStravaExport(fitFiles) {
  return buildZipFile([
    { path: 'activities.csv', bytes: 'Activity ID,Activity Date\n' },
    ...fitFiles.map((bytes, index) => ({
      path: `activities/${7_000_100 + index}.fit.gz`,
      bytes: gzipSync(bytes),
    })),
    { path: 'activities/1.gpx', bytes: GPX_TEXT },
    { path: 'activities/2.tcx.gz', bytes: gzipSync(TCX_TEXT) },
    { path: 'routes/1.gpx', bytes: GPX_TEXT },
    { path: 'media/summit.jpg', bytes: JPEG_BYTES, isStored: true },
  ]);
}
