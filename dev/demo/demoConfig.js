import { createEmptyConfig } from '../../stores/configSchema';

// SCAFFOLD
export function createDemoConfig() {
    return createEmptyConfig();
}
