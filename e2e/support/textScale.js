// Renders text as a phone does with a larger system text size, which browsers do not apply.

/** Runs in the page. Scales each text and input by `fontScale`, up to its maxFontSizeMultiplier. */
function scaleTextElements(fontScale) {
  // react-native-web drops the prop, so it is read from the components between `element` and its parent.
  function findMaxMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 1;
  }

  document.adoptedStyleSheets = [];
  const rules = [...document.querySelectorAll('div, span, input, textarea, h1')].map((element, index) => {
    const multiplier = Math.min(fontScale, findMaxMultiplier(element));
    element.dataset.textIndex = index;
    if (multiplier === 1) return '';
    const { fontSize, lineHeight } = getComputedStyle(element);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${multiplier}) !important;
      line-height: calc(${lineHeight} * ${multiplier}) !important;
    }`;
  });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join(''));
  document.adoptedStyleSheets = [styleSheet];
}

/** Applies `fontScale` to the layout and to the text that is rendered now. Call it again after a new render. */
export async function setTextScale(page, fontScale) {
  await page.evaluate((scale) => globalThis.setFontScale(scale), fontScale);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(scaleTextElements, fontScale);
}
