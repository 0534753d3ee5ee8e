import { createLazyComponent } from '../../utils/lazyComponent';
import { getStateAppearance } from '../access/stateAppearance';
import LockTile from './components/LockTile';
import { getLockState } from './lockState';
import { openLockMenu } from './openLockMenu';

export default {
    Tile: LockTile,
    SettingsRows: createLazyComponent(() => import('./components/LatchSettings')),
    pressDevice: (snapshot) => openLockMenu(snapshot.id),
    getPinAppearance: (snapshot, theme) => getStateAppearance(getLockState(snapshot), theme),
};
