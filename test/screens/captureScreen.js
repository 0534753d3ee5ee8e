/** Runs in the page. Returns the frontmost element that has more content than it shows, or null. */
function findScrollView() {
    const topLayer = [...document.querySelectorAll('body, [role$="dialog"]')].at(-1);
    const scrollViews = [...topLayer.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
        (element) => element.scrollHeight > element.clientHeight + 40 && getComputedStyle(element).overflowY === 'auto',
    );
    return scrollViews.at(-1) ?? null;
}

/** Runs in the page. Returns false if `element` was already at its end. */
function scrollOnePage(element) {
    const previousOffset = element.scrollTop;
    element.scrollTop += element.clientHeight;
    return element.scrollTop > previousOffset;
}

/** Runs in the page. Playwright scrolls clipped views to reach a control, which a finger cannot do. */
function resetClippedViews() {
    for (const element of document.querySelectorAll('div')) {
        if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
            element.scrollTop = 0;
        }
    }
}

/** Saves `${basePath}.png`, and a numbered picture of each further page of a screen that scrolls. */
export async function captureScreen(page, basePath) {
    await page.evaluate(resetClippedViews);
    await page.screenshot({ path: `${basePath}.png` });
    const scrollView = (await page.evaluateHandle(findScrollView)).asElement();
    for (let pageNumber = 2; await scrollView?.evaluate(scrollOnePage); pageNumber += 1) {
        await page.screenshot({ path: `${basePath}.${pageNumber}.png` });
    }
    await scrollView?.evaluate((element) => (element.scrollTop = 0));
}
