import { createId } from '../utils/createId';
import air from './air/definition';
import alarm from './alarm/definition';
import blind from './blinds/definition';
import calendar from './calendar/definition';
import camera from './cameras/definition';
import thermostat from './climate/definition';
import clock from './clock/definition';
import floorPlan from './floorPlan/definition';
import light from './lights/definition';
import lock from './locks/definition';
import music from './music/definition';
import scene from './scenes/definition';
import security from './security/definition';
import sensor from './sensors/definition';
import solar from './solar/definition';
import thermometer from './thermometers/definition';
import weather from './weather/definition';

/** Every tile kind, in the order of the picker. */
export const tileDefinitions = [
    camera,
    thermostat,
    thermometer,
    light,
    blind,
    security,
    alarm,
    sensor,
    air,
    scene,
    weather,
    solar,
    lock,
    floorPlan,
    music,
    calendar,
    clock,
];

const definitionsByKind = new Map(tileDefinitions.map((definition) => [definition.kind, definition]));

export function getTileDefinition(kind) {
    return definitionsByKind.get(kind);
}

/** Returns a new Tile record of `kind` with the kind's defaults, overridden by `fields`. */
export function createTile(kind, fields = {}) {
    const { defaultSize, configSchema } = getTileDefinition(kind);
    return {
        id: createId(),
        kind,
        x: 0,
        y: 0,
        ...defaultSize,
        title: '',
        icon: '',
        colour: null,
        accessoryIds: [],
        createdAt: new Date().toISOString(),
        ...fields,
        config: configSchema.parse(fields.config ?? {}),
    };
}
