/** Creates the adapter, over expo-linking, for the URLs that other apps open with Formline. */
export function createIncomingUrls(Linking) {
  return {
    /** Calls `listener` once for each URL, starting with one that arrived earlier. Returns `unsubscribe`. */
    subscribe(listener) {
      function deliverUrl(url) {
        // expo-linking keeps the latest URL, which a later subscription would receive again.
        Linking.clearInitialURL();
        listener(url);
      }

      const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
      const earlierUrl = Linking.getLinkingURL();
      if (earlierUrl) deliverUrl(earlierUrl);
      return () => subscription.remove();
    },
  };
}
