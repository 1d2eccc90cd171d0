/** Resolves the `{ uri, name, size }` of each file that the athlete picks; none when they cancel. */
export function pickImportFiles({ fileAccess }) {
  return fileAccess.pickFiles({ multiple: true });
}

/** Resolves the `{ uri, name, size }` of a file that another app opened with Formline. */
export function describeOpenedFile({ fileAccess }, uri) {
  return fileAccess.describeFile(uri);
}
