import { getText } from '../../utils/i18n';
import CameraTile from './components/CameraTile';
import CameraTileSettings from './components/CameraTileSettings';
import { openCameraForm, showCamera } from './navigation';

async function prepareTile() {
    const camera = await openCameraForm();
    return camera ? { config: { cameraId: camera.id } } : null;
}

export default {
    Tile: CameraTile,
    SettingsRows: CameraTileSettings,
    prepareTile,
    getNewTileLabel: () => getText('cameraForm.addTitle'),
    pressDevice: (snapshot) => showCamera(snapshot.id),
    getPinAppearance: (snapshot, theme) => ({ icon: 'cctv', color: theme.accent, isActive: false }),
};
