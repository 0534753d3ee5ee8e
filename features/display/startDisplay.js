// SCAFFOLD
export function startDisplay() {
    return () => {};
}
