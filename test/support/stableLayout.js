/** Waits until the top sheet is on screen and no control has moved, appeared or disappeared between two polls. */
export async function waitForStableLayout(page) {
    const state = await page.evaluateHandle(() => ({ layout: null }));
    await page.waitForFunction(
        (previous) => {
            const elements = [...document.querySelectorAll('[role]:not([role="progressbar"])')];
            const layout = JSON.stringify(elements.map((element) => element.getBoundingClientRect()));
            const sheetTitle = [...document.querySelectorAll('[role="dialog"]')]
                .at(-1)
                ?.querySelector('[role="heading"]');
            const isSheetOffScreen = sheetTitle?.getBoundingClientRect().bottom > innerHeight;
            const isStable = layout === previous.layout && !isSheetOffScreen;
            previous.layout = layout;
            return isStable;
        },
        state,
        { polling: 200 },
    );
}

/** Returns the sheet `name` once it has come to rest. A tap during its slide can miss its target. */
export async function waitForSheet(page, name) {
    const sheet = page.getByRole('dialog', { name });
    await sheet.waitFor();
    await waitForStableLayout(page);
    return sheet;
}
