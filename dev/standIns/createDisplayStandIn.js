// SCAFFOLD
export function createDisplayStandIn() {
    return {};
}
