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
