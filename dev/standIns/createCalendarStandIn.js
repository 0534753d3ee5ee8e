// SCAFFOLD
export function createCalendarStandIn() {
    return {};
}
