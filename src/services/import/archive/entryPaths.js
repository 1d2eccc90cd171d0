// Content decides what is imported. An entry's path only labels its result and estimates its cost.
const SIDECAR_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const FIT_PATTERN = /\.fit(\.gz)?$/i;
const ZIP_PATTERN = /\.zip$/i;
const XML_ACTIVITY_PATTERN = /\.(gpx|tcx)(\.gz)?$/i;
// Strava exports planned routes as GPX files.
const ROUTE_PATTERN = /(^|\/)routes\//i;

/** Returns whether `path` is macOS metadata, which repeats the name of the file that it describes. */
function isSidecarPath(path) {
  return SIDECAR_PATTERN.test(path);
}

export function isFitPath(path) {
  return FIT_PATTERN.test(path) && !isSidecarPath(path);
}

export function isZipPath(path) {
  return ZIP_PATTERN.test(path) && !isSidecarPath(path);
}

export function isXmlActivityPath(path) {
  return XML_ACTIVITY_PATTERN.test(path) && !ROUTE_PATTERN.test(path) && !isSidecarPath(path);
}

export function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}
