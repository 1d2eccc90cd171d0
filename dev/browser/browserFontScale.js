import { Dimensions } from 'react-native';

let fontScale = 1;

// A browser always reports a fontScale of 1. This listener is added before those of components.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** Makes useWindowDimensions report `nextFontScale`. e2e/support/textScale.js resizes the text itself. */
export function setBrowserFontScale(nextFontScale) {
  fontScale = nextFontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
