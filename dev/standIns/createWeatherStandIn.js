// SCAFFOLD
export function createWeatherStandIn() {
    return {};
}
