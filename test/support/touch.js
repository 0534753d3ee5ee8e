const MOVE_STEP_COUNT = 12;

/** Returns the centre of `locator` once the element has stopped moving. */
export async function getCenter(locator) {
    await locator.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger down on each of `startPoints` with real touch events. Returns `{ moveTo(...points), release() }`. */
export async function startTouch(page, ...startPoints) {
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type, points) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map(({ x, y }, id) => ({ x, y, id })) });
    let currentPoints = startPoints;
    await dispatchTouch('touchStart', currentPoints);

    return {
        async moveTo(...endPoints) {
            for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
                const points = currentPoints.map(({ x, y }, index) => ({
                    x: x + ((endPoints[index].x - x) * step) / MOVE_STEP_COUNT,
                    y: y + ((endPoints[index].y - y) * step) / MOVE_STEP_COUNT,
                }));
                await dispatchTouch('touchMove', points);
            }
            currentPoints = endPoints;
        },
        async release() {
            await dispatchTouch('touchEnd', []);
            await session.detach();
        },
    };
}

export async function dragTouch(page, startPoint, endPoint) {
    const touch = await startTouch(page, startPoint);
    await touch.moveTo(endPoint);
    await touch.release();
}
