import { AxeBuilder } from '@axe-core/playwright';

import { MIN_TARGET_SIZE } from '../../constants/metrics';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = ['input', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join(', ');
const EXPOSED_SELECTOR = ':visible:not([aria-hidden="true"], [aria-hidden="true"] *)';

async function listSeriousViolations(page) {
    // Legacy mode runs in the page itself, which is faster and differs only for cross-origin frames.
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

async function listSmallTargets(page) {
    const targets = await page.locator(`:is(${CONTROL_SELECTOR})${EXPOSED_SELECTOR}`).evaluateAll((elements) =>
        elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
            name: ariaLabel,
            width: offsetWidth,
            height: offsetHeight,
        })),
    );
    return targets
        .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
        .map(({ name, width, height }) => `target-size: "${name}" is ${width}×${height}`);
}

function listControlsWithoutRole(page) {
    return page
        .locator(`div[tabindex="0"]:not([role])${EXPOSED_SELECTOR}`)
        .evaluateAll((elements) =>
            elements
                .filter((element) => getComputedStyle(element).cursor === 'pointer')
                .map((element) => `no-role: ${element.cloneNode().outerHTML}`),
        );
}

/** Resolves to one line for each serious axe violation, small target, control without a role and missing text. */
export async function listAccessibilityProblems(page) {
    return [
        ...(await listSeriousViolations(page)),
        ...(await listSmallTargets(page)),
        ...(await listControlsWithoutRole(page)),
        ...((await page.content()).match(/\[missing [^\]]+\]/g) ?? []),
    ];
}
