import escapeRegExp from 'lodash/escapeRegExp';

import { getText } from '../../../utils/i18n';
import { PHONE } from '../../support/browser';
import { getTile } from '../../support/dashboard';
import { getButton } from '../../support/panel';

export const isPhone = (page) => page.viewportSize().width <= PHONE.width;

export const tapButton = (page, key, params) => getButton(page, getText(key, params)).last().tap();

/** Taps the control with `role` whose accessible name is `title`, alone or before a comma. */
export function tapRow(page, title, role = 'button') {
    return page
        .getByRole(role, { name: new RegExp(`^${escapeRegExp(title)}(,|$)`) })
        .first()
        .tap();
}

/** Taps the top left corner of a tile, where no kind has a control of its own. */
export const tapTile = (page, tileId) => getTile(page, tileId).tap({ position: { x: 24, y: 24 } });

export function waitForText(page, key, params) {
    return page.getByText(getText(key, params)).filter({ visible: true }).first().waitFor();
}

/** Waits for the text of `key` in the top sheet, and scrolls to it. */
export function revealText(page, key, params) {
    return page.getByRole('dialog').getByText(getText(key, params)).first().scrollIntoViewIfNeeded();
}

export const waitForRole = (page, role) => page.getByRole(role).first().waitFor();

export async function closeSheet(page) {
    const title = await page.getByRole('dialog').last().getAttribute('aria-label');
    const sheet = page.getByRole('dialog', { name: title, exact: true });
    await getButton(sheet, getText('common.close')).first().tap();
    await sheet.waitFor({ state: 'detached' });
}

/** Closes the open sheet, if there is one, and opens that of the tile `tileId`. */
export async function openTileSheet(page, tileId) {
    if (await page.getByRole('dialog').isVisible()) {
        await closeSheet(page);
    }
    await tapTile(page, tileId);
    await waitForRole(page, 'dialog');
}

export const waitForHome = (page) => page.getByText('Maple House').first().waitFor();

/** Returns the tile of one device. The tile's id is `deviceId`. */
export function createDeviceTile(kind, deviceId, [x, y, w, h], config) {
    return { id: deviceId, kind, accessoryIds: [deviceId], x, y, w, h, config };
}
