// The development entry point: the real app with a fake health store, a settable clock and a menu.
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { createDevEnvironment } from './createDevEnvironment';

async function loadDevApp() {
  // In a browser, Skia's modules can be evaluated only after CanvasKit has loaded.
  if (Platform.OS === 'web') {
    await (await import('./browser/loadCanvasKit')).loadCanvasKit();
    globalThis.setFontScale = require('./browser/browserFontScale').setBrowserFontScale;
  }
  const { DevApp } = require('./DevApp');
  return <DevApp environment={await createDevEnvironment()} />;
}

function DevRoot() {
  const [app, setApp] = useState(null);
  useEffect(() => {
    loadDevApp().then(setApp);
  }, []);
  return app;
}

registerRootComponent(DevRoot);
