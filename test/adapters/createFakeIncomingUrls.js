import { createIncomingUrls } from '../../src/adapters/incomingUrls';

/** Creates the incomingUrls adapter over a fake expo-linking, with `openUrl` to act as another app. */
export function createFakeIncomingUrls() {
  const listeners = new Set();
  let latestUrl = null;
  const Linking = {
    getLinkingURL: () => latestUrl,
    clearInitialURL() {
      latestUrl = null;
    },
    addEventListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return {
    ...createIncomingUrls(Linking),
    openUrl(url) {
      latestUrl = url;
      listeners.forEach((listener) => listener({ url }));
    },
  };
}
