// SCAFFOLD
export function startAlerts() {
    return () => {};
}
