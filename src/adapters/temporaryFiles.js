const CACHE_SUBDIRECTORY_NAME = 'temporary';
const ANDROID_CAPTURE_PREFIX = 'ReactNative-snapshot-image';

/** Returns the decoded path of a file URI, with iOS's /private/var alias resolved to /var. */
function getComparablePath(uri) {
  return decodeURIComponent(uri).replace(/^file:\/\/(\/private(?=\/var\/))?/, '');
}

function isInsideDirectory(uri, directory) {
  const path = getComparablePath(uri);
  return path.startsWith(getComparablePath(directory.uri)) && !path.split('/').includes('..');
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function listIfExists(directory) {
  return directory.exists ? directory.list() : [];
}

/**
 * Tracks the files that the app may delete: its own cache subdirectory, react-native-view-shot's
 * captures, and the copies that iOS makes of picked files (tmp/) and opened files (Documents/Inbox/).
 */
export function createTemporaryFiles({ Directory, File, Paths }, platform) {
  let allocationCount = 0;

  const getOwnDirectory = () => new Directory(Paths.cache, CACHE_SUBDIRECTORY_NAME);
  const getIosInboxDirectory = () => new Directory(Paths.document, 'Inbox');
  const getIosTmpDirectory = () => new Directory(Paths.document.parentDirectory, 'tmp');

  function isAndroidCapture(entry) {
    return entry.name.startsWith(ANDROID_CAPTURE_PREFIX) && entry.parentDirectory.name === 'cache';
  }

  function isCreatedByPlatform(file) {
    if (platform !== 'ios') return isAndroidCapture(file);
    return [getIosInboxDirectory(), getIosTmpDirectory()].some((directory) =>
      isInsideDirectory(file.uri, directory),
    );
  }

  function listPlatformFiles() {
    if (platform !== 'ios') return Paths.cache.list().filter(isAndroidCapture);
    // The picker copies into tmp/<bundle identifier>-Inbox, and captures go to tmp/ReactNative.
    const tmpSubdirectories = listIfExists(getIosTmpDirectory()).filter(
      ({ name }) => name.endsWith('-Inbox') || name === 'ReactNative',
    );
    return [getIosInboxDirectory(), ...tmpSubdirectories].flatMap(listIfExists);
  }

  return {
    /** Returns a File named `name`, not yet created, in a new directory of its own. */
    allocateFile(name) {
      allocationCount += 1;
      const directory = new Directory(getOwnDirectory(), `${Date.now()}-${allocationCount}`);
      directory.create({ intermediates: true });
      return new File(directory, name);
    },

    /** Deletes `uri` if it is a temporary file. Any other URI is left untouched. */
    releaseFile(uri) {
      if (!uri.startsWith('file://')) return;
      const file = new File(uri);
      if (isInsideDirectory(file.uri, getOwnDirectory())) {
        // The directory also holds sidecars, such as the journal of a restored database.
        deleteIfExists(file.parentDirectory);
      } else if (isCreatedByPlatform(file)) {
        deleteIfExists(file);
      }
    },

    /** Deletes every temporary file except `retainedUri`, which may be null. */
    clearFiles(retainedUri) {
      const retainedPath = retainedUri?.startsWith('file://') ? getComparablePath(retainedUri) : null;
      deleteIfExists(getOwnDirectory());
      listPlatformFiles()
        .filter((entry) => getComparablePath(entry.uri) !== retainedPath)
        .forEach(deleteIfExists);
    },
  };
}
