/**
 * Runs in the page. Returns the name of the top screen or overlay, the controls that a finger can reach, the faults
 * of `window.listFaults()` and the ids of tiles that overlap another.
 */
export function inspectScreen() {
    const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
    const controlSelector = ['input', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join();

    const controls = [...document.querySelectorAll(controlSelector)].flatMap((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        const hitElement = document.elementFromPoint(x + width / 2, y + height / 2);
        const isReachable = width > 0 && !element.closest('[inert]') && element.parentElement.contains(hitElement);
        const label = element.ariaLabel ?? element.textContent;
        return isReachable ? [{ x, y, width, height, label, isTextField: element.matches('input:not([role])') }] : [];
    });

    // The inline style is the tile's destination, also while a transition moves it.
    const tiles = Array.from(document.querySelectorAll('[data-testid^="tile-"]'), ({ dataset, style }) => {
        const [left, top, width, height] = [style.left, style.top, style.width, style.height].map(parseFloat);
        return { id: dataset.testid, left, top, right: left + width, bottom: top + height };
    });
    const isBefore = (first, second) => first.right <= second.left || first.bottom <= second.top;
    const overlappingTileIds = tiles
        .filter((tile) => tiles.some((other) => other !== tile && !isBefore(tile, other) && !isBefore(other, tile)))
        .map(({ id }) => id);

    const overlays = [...document.querySelectorAll('[role="dialog"], [role="alertdialog"]')];
    return {
        name: overlays.at(-1)?.ariaLabel ?? location.pathname,
        overlayCount: overlays.length,
        controls,
        overlappingTileIds,
        faults: window.listFaults(),
    };
}
