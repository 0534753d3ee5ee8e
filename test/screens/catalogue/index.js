import { cameraFlows } from './cameraFlows';
import { dashboardFlows } from './dashboardFlows';
import { deviceFlows } from './deviceFlows';
import { editFlows } from './editFlows';
import { infoFlows } from './infoFlows';
import { settingsFlows } from './settingsFlows';
import { shellFlows } from './shellFlows';

/**
 * Every screen, sheet and state of the app, grouped into flows that each need one launch.
 *
 * - `getOptions()` returns the options of openApp.
 * - `screens` maps each screen's name to the function that reaches it from the screen before.
 * - `isTabletOnly` marks a flow that a phone does not have.
 */
export const flows = {
    ...shellFlows,
    ...dashboardFlows,
    ...editFlows,
    ...deviceFlows,
    ...infoFlows,
    ...cameraFlows,
    ...settingsFlows,
};
