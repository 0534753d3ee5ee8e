/** The steps in order. Steps with the same `stage` share a mark in the progress indicator. */
const STEPS = [
    { name: 'welcome', stage: 0 },
    { name: 'home', stage: 1 },
    { name: 'chooseHome', stage: 1, isNeeded: (home) => home.homes.length > 1 },
    { name: 'noHome', stage: 1, isNeeded: (home) => home.status === 'noHome' },
    { name: 'localNetwork', stage: 2 },
    { name: 'calendar', stage: 3 },
    { name: 'camera', stage: 4 },
];

export const STAGE_COUNT = STEPS.at(-1).stage;

export function getStage(stepName) {
    return STEPS.find((step) => step.name === stepName).stage;
}

/** Returns the name of the step after `stepName` for the home store's state, or undefined after the last one. */
export function getNextStep(stepName, homeState) {
    const laterSteps = STEPS.slice(STEPS.findIndex((step) => step.name === stepName) + 1);
    return laterSteps.find((step) => step.isNeeded?.(homeState) ?? true)?.name;
}
