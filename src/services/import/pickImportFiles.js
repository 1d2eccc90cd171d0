/** Resolves the `{ uri, name, size }` of each file that the athlete picks; none when they cancel. */
export function pickImportFiles({ fileAccess }) {
  return fileAccess.pickFiles({ multiple: true });
}

/** Resolves the `{ uri, name, size }` of each of `uris`, which another app opened with Formline. */
export function describeOpenedFiles({ fileAccess }, uris) {
  return Promise.all(uris.map((uri) => fileAccess.describeFile(uri)));
}
