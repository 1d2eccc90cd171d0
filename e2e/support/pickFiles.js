/** Runs `openPicker` and answers the file picker with `bytesByName`, an object of file names and bytes. */
export async function pickFiles(page, openPicker, bytesByName) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(
    Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Imports `bytesByName` through the add menu of the Activities tab. */
export async function importFiles(page, app, bytesByName) {
  await app.openTab('Activities');
  await app.tapButton('Add activity');
  const menuItem = page.getByRole('dialog').getByRole('button', { name: 'Import .fit' });
  await pickFiles(page, () => menuItem.tap(), bytesByName);
}
