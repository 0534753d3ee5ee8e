import air from '../air/views';
import alarm from '../alarm/views';
import blind from '../blinds/views';
import camera from '../cameras/views';
import thermostat from '../climate/views';
import light from '../lights/views';
import lock from '../locks/views';
import scene from '../scenes/views';
import security from '../security/views';
import sensor from '../sensors/views';
import thermometer from '../thermometers/views';
import { getTileDefinition } from '../tileDefinitions';

/** In order of precedence: a gate is also a possible security member, but its pin opens the lock menu. */
const PIN_VIEWS = { light, thermostat, thermometer, blind, lock, alarm, security, sensor, air, scene, camera };

/** Returns `{definition, views}` of the kind that draws the pin of `device`, or undefined if there is none. */
export function findPinKind(device) {
    const kind = device && Object.keys(PIN_VIEWS).find((name) => getTileDefinition(name).acceptsDevice(device));
    return kind ? { definition: getTileDefinition(kind), views: PIN_VIEWS[kind] } : undefined;
}
