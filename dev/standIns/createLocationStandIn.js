// SCAFFOLD
export function createLocationStandIn() {
    return {};
}
