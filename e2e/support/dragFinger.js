const STEP_COUNT = 10;
const HOLD_MS = 150;

/** Drags a finger by `[deltaX, deltaY]` from the centre of `locator`. */
export async function dragFinger(page, locator, [deltaX, deltaY]) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex += 1) {
    const fraction = stepIndex / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + deltaX * fraction, y: y + height / 2 + deltaY * fraction }],
    });
  }
  // Chromium treats a release in motion as a fling, and suppresses the tap that follows it.
  await page.waitForTimeout(HOLD_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
