// SCAFFOLD
export function startHistory() {
    return () => {};
}
