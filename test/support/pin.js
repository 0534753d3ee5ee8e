import { expect, openApp } from './app';
import { getButton } from './panel';

export const PIN = '2468';

export const getPinPrompt = (page) => page.getByRole('dialog', { name: /^Enter PIN/ });

async function tapDigits(dialog, digits) {
    for (const digit of digits) {
        await getButton(dialog, digit).tap();
    }
}

export function enterPin(page, pin = PIN) {
    return tapDigits(getPinPrompt(page), pin);
}

export async function chooseNewPin(page, pin, repeatedPin = pin) {
    await tapDigits(page.getByRole('dialog', { name: 'Choose a new PIN' }), pin);
    await getButton(page, 'Continue').tap();
    await tapDigits(page.getByRole('dialog', { name: 'Enter it again' }), repeatedPin);
}

/** Starts the app with the options of openApp, sets PIN, and stays in Settings. */
export async function openSettingsWithPin(page, options) {
    await openApp(page, { path: '/settings/pin', ...options });
    await page.getByRole('switch', { name: 'Require a PIN' }).tap();
    await chooseNewPin(page, PIN);
    await expect(page.getByText('PIN saved')).toBeVisible();
}

export async function openDashboardWithPin(page, options) {
    await openSettingsWithPin(page, options);
    await getButton(page, 'Back').tap();
    await expect(getButton(page, 'Settings')).toBeVisible();
}
