// SCAFFOLD
export function createMusicStandIn() {
    return {};
}
