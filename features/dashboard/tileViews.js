import air from '../air/views';
import alarm from '../alarm/views';
import blind from '../blinds/views';
import calendar from '../calendar/views';
import camera from '../cameras/views';
import thermostat from '../climate/views';
import clock from '../clock/views';
import floorPlan from '../floorPlan/views';
import light from '../lights/views';
import lock from '../locks/views';
import music from '../music/views';
import scene from '../scenes/views';
import security from '../security/views';
import sensor from '../sensors/views';
import solar from '../solar/views';
import thermometer from '../thermometers/views';
import weather from '../weather/views';

/** The components of each tile kind. */
export const tileViews = {
    air,
    alarm,
    blind,
    calendar,
    camera,
    thermostat,
    clock,
    floorPlan,
    light,
    lock,
    music,
    scene,
    security,
    sensor,
    solar,
    thermometer,
    weather,
};
