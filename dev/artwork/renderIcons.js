// Renders icon.svg to the PNG files in assets/. Run it with `npx tsx dev/artwork/renderIcons.js`.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../test/support/browser';

const OUTPUTS = [
    { fileName: 'icon.png', size: 1024, cornerRadius: '0' },
    { fileName: 'logo.png', size: 480, cornerRadius: '22.5%' },
];

async function renderIcons() {
    const svg = readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');
    const browser = await chromium.launch(getLaunchOptions());
    for (const { fileName, size, cornerRadius } of OUTPUTS) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(
            `<style>body { margin: 0 } svg { display: block; border-radius: ${cornerRadius} }</style>${svg}`,
        );
        await page.screenshot({ path: path.join(__dirname, '../../assets', fileName), omitBackground: true });
    }
    await browser.close();
}

renderIcons();
