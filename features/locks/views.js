import { createLazyComponent } from '../../utils/lazyComponent';
import { getStateAppearance } from '../access/utils/stateAppearance';
import LockTile from './components/LockTile';
import { openLockMenu } from './openLockMenu';
import { getLockState } from './utils/lockState';

export default {
    Tile: LockTile,
    SettingsRows: createLazyComponent(() => import('./components/LatchSettings')),
    pressDevice: (snapshot) => openLockMenu(snapshot.id),
    getPinAppearance: (snapshot, theme) => getStateAppearance(getLockState(snapshot), theme),
};
