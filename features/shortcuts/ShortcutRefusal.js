/** `reason` is a key under shortcuts.refusals, and `params` fill that text's placeholders. */
export class ShortcutRefusal extends Error {
    constructor(reason, params) {
        super(`Shortcut refused: ${reason}`);
        this.name = 'ShortcutRefusal';
        this.reason = reason;
        this.params = params;
    }
}
