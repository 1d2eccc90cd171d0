// Drives the Trends tab, for its tests and its screenshots.

/** Locates the plot whose spoken summary starts with `title`. */
export function getChart(page, title) {
  return page.getByRole('slider', { name: new RegExp(`^${title} chart`) });
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export async function planRace(app, name, date) {
  await app.tapButton(/Plan for a race/);
  await app.fillFields({ 'Race name': name });
  await app.getByLabel('Race date').fill(date);
  await app.tapButton('Save');
}

/** Drags a finger by `[deltaX, deltaY]` from the centre of `locator`. */
export async function dragFinger(page, locator, [deltaX, deltaY]) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, fraction) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width / 2 + deltaX * fraction, y: y + height / 2 + deltaY * fraction }],
    });
  await sendTouch('touchStart', 0);
  for (let step = 1; step <= 10; step++) await sendTouch('touchMove', step / 10);
  await sendTouch('touchEnd', 1);
}
