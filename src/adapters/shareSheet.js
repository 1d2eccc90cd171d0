/** Creates the share sheet adapter over expo-sharing. */
export function createShareSheet(Sharing, fileAccess) {
  return {
    /**
     * Shares a copy named `fileName` and releases `uri`. The copy remains until clearTemporaryFiles,
     * because an Android receiver can read it after shareAsync resolves.
     */
    async shareFile(uri, { mimeType, uti, fileName, dialogTitle }) {
      // react-native-view-shot returns a path without a scheme on iOS.
      const sourceUri = uri.startsWith('/') ? `file://${uri}` : uri;
      const sharedUri = await fileAccess.copyToTemporaryFile(sourceUri, fileName);
      await fileAccess.releaseFile(sourceUri);
      await Sharing.shareAsync(sharedUri, { mimeType, UTI: uti, dialogTitle });
    },
  };
}
