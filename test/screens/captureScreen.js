/** Runs in the page. Returns the frontmost element that has more content than it shows, or null. */
function findScrollView() {
    const scrollViews = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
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

/** Saves `${basePath}.png`, and a numbered picture of each further page of a screen that scrolls. */
export async function captureScreen(page, basePath) {
    await page.screenshot({ path: `${basePath}.png` });
    const scrollView = (await page.evaluateHandle(findScrollView)).asElement();
    for (let pageNumber = 2; await scrollView?.evaluate(scrollOnePage); pageNumber += 1) {
        await page.screenshot({ path: `${basePath}.${pageNumber}.png` });
    }
    await scrollView?.evaluate((element) => (element.scrollTop = 0));
}
