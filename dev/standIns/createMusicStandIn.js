import { createMusic } from '../../services/music/createMusic';
import { createInMemoryMusic } from './music/createInMemoryMusic';

/** The release Music interface over a player in memory. `?music=denied|notDetermined|unsubscribed` sets the account. */
export function createMusicStandIn({ query, scenario }) {
    const option = query.get('music') ?? (scenario === 'fresh' ? 'notDetermined' : null);
    const { native, controls } = createInMemoryMusic({
        authorizationStatus: ['denied', 'notDetermined'].includes(option) ? option : 'authorized',
        hasSubscription: option !== 'unsubscribed',
        hasQueue: scenario === 'demo',
    });

    return {
        ...createMusic(native),
        controls,
        debugActions: [
            { label: 'Play from the Music app', run: () => controls.playElsewhere('dinner-jazz') },
            { label: 'Player refuses commands', run: () => controls.setFailure('refuse') },
            { label: 'Player works', run: () => controls.setFailure(null) },
            { label: 'End the music subscription', run: () => controls.setSubscription(false) },
            { label: 'Renew the music subscription', run: () => controls.setSubscription(true) },
        ],
    };
}
