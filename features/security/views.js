import { getText } from '../../utils/i18n';
import { createLazyComponent } from '../../utils/lazyComponent';
import { getStateAppearance } from '../access/utils/stateAppearance';
import SecurityTile from './components/SecurityTile';
import { openSecuritySheet } from './openSecuritySheet';
import { getMemberState } from './utils/securityState';

function getPinAppearance(snapshot, theme) {
    const state = getMemberState(snapshot);
    return { ...getStateAppearance(state, theme), isActive: state.name === 'open', stateText: state.text };
}

export default {
    Tile: SecurityTile,
    SettingsRows: createLazyComponent(() => import('./components/MemberSettings')),
    pressDevice: (snapshot) => openSecuritySheet([snapshot.id], getText('kinds.security')),
    getPinAppearance,
};
