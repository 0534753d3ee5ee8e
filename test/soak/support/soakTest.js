import fc from 'fast-check';

import { test as appTest, expect } from '../../support/app';

export { expect };
export const softExpect = expect.configure({ soft: true });

const SEED = Number(process.env.SOAK_SEED ?? 1);

/** Runs in the page. Defines `window.listFaults()`, which returns the reported errors and any broken text on screen. */
function installFaultProbe() {
    const BROKEN_TEXT = /Something went wrong|\[missing [^\]]*\]|\[object \w+\]|Invalid Date|undefined|NaN/;
    const reportedErrors = [];
    const logWarning = console.warn;
    // reportError logs the error object. Other warnings are strings.
    console.warn = (...args) => {
        if (typeof args[0] !== 'string') {
            reportedErrors.push(args[0]?.stack ?? String(args[0]));
        }
        logWarning(...args);
    };
    window.listFaults = () => {
        const labels = Array.from(document.querySelectorAll('[aria-label]'), (element) => element.ariaLabel);
        const lines = [...document.body.innerText.split('\n'), ...labels];
        return [...reportedErrors, ...lines.filter((line) => BROKEN_TEXT.test(line))];
    };
}

export const listFaults = (page) => page.evaluate(() => window.listFaults());

/** The browser tests' `test`, which also fails on an error that the app caught and reported. */
export const test = appTest.extend({
    page: async ({ page }, runTest) => {
        await page.addInitScript(installFaultProbe);
        await runTest(page);
        expect(await listFaults(page)).toEqual([]);
    },
});

/** Applies `cssText` to each document that `page` loads. */
export function addStyleSheet(page, cssText) {
    return page.addInitScript((text) => {
        const styleSheet = new CSSStyleSheet();
        styleSheet.replaceSync(text);
        document.adoptedStyleSheets.push(styleSheet);
    }, cssText);
}

/** Skips painting and endless CSS animations, which are slow without a GPU. Layout and hit testing still run. */
export function disablePainting(page) {
    return addStyleSheet(
        page,
        'body { opacity: 0 } * { backdrop-filter: none !important; animation-iteration-count: 1 !important }',
    );
}

/** Returns `short` under `npm run soak:short`, otherwise `full`. */
export function selectSize({ full, short }) {
    return test.info().project.name === 'soak-short' ? short : full;
}

/** Returns `count` values of `arbitrary`, which depend only on SOAK_SEED and `sequenceIndex`. */
export function sampleValues(arbitrary, count, sequenceIndex = 0) {
    return fc.sample(arbitrary, { seed: SEED * 1000 + sequenceIndex, numRuns: count, unbiased: true });
}

export function printFigures(figures) {
    console.log(`${test.info().titlePath.slice(1).join(', ')}: ${JSON.stringify(figures)}`);
}
