/** Taps "Restore from a file" and picks `file`: a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function pickBackupFile(page, file) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /^Restore from a file/ }).tap();
    await (await fileChooser).setFiles(file);
}

export function getRestoreSheet(page) {
    return page.getByRole('dialog', { name: 'Restore this backup?' });
}

export async function confirmRestore(page) {
    await getRestoreSheet(page).getByRole('button', { name: 'Restore', exact: true }).tap();
    await getRestoreSheet(page).waitFor({ state: 'detached' });
}

/** Taps "Save to a file" and resolves to the path of the download. */
export async function downloadBackupFile(page) {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: /^Save to a file/ }).tap();
    return (await download).path();
}
