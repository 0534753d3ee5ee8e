// SCAFFOLD
export function createPresenceStandIn() {
    return {};
}
