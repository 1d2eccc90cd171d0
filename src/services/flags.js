// Display preferences, which are kept outside the database and are not part of a backup.
const DEFAULT_FLAGS = { themePreference: 'system', trendsRange: 'threeMonths', powerCurveMeasure: 'watts' };

export async function loadFlag({ flagStorage }, name) {
  return (await flagStorage.getItem(name)) ?? DEFAULT_FLAGS[name];
}

export function saveFlag({ flagStorage }, name, value) {
  return flagStorage.setItem(name, value);
}
