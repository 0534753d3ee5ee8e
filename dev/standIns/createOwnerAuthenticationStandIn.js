// SCAFFOLD
export function createOwnerAuthenticationStandIn() {
    return {};
}
