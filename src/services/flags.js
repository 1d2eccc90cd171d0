// Display preferences and facts about this phone, which are kept outside the database and are not part of a backup.
const DEFAULT_FLAGS = {
  themePreference: 'system',
  trendsRange: 'threeMonths',
  powerCurveMeasure: 'watts',
  lastBackupAt: null,
};

export async function loadFlag({ flagStorage }, name) {
  return (await flagStorage.getItem(name)) ?? DEFAULT_FLAGS[name];
}

export function saveFlag({ flagStorage }, name, value) {
  return flagStorage.setItem(name, value);
}

export async function clearFlags({ flagStorage }) {
  for (const name of await flagStorage.getAllKeys()) await flagStorage.removeItem(name);
}
