import kebabCase from 'lodash/kebabCase';

const createItem = ([title, subtitle]) => ({ id: kebabCase(title), title, subtitle, artworkId: kebabCase(title) });

const PLAYLISTS = [
    ['Sunday Morning', 'Acoustic'],
    ['Kitchen Disco', 'Dance'],
    ['Dinner Jazz', 'Jazz'],
    ['Homework Focus', 'Instrumental'],
    ['Rainy Afternoon', 'Indie'],
    ['Songs for the Long Drive to the Coast', 'Pop'],
    ['Bedtime', 'Lullabies'],
    ['Garden Party', 'Soul'],
].map(createItem);

const RECOMMENDATIONS = [
    ['New This Week', 'Playlist'],
    ['Evening Piano', 'Playlist'],
    ['Electronic Radio', 'Station'],
    ['Baroque Strings', 'Album'],
    ['Feel-Good Mix', 'Playlist'],
    ['Ocean Sounds', 'Album'],
].map(createItem);

const TRACK_TITLES = ['First Light', 'Open Windows', 'The Long Way Home Through the Orchard (Live)', 'Slow River'];

export const ITEMS = [...PLAYLISTS, ...RECOMMENDATIONS];

export const ITEMS_BY_SECTION = {
    playlists: PLAYLISTS,
    recent: [
        PLAYLISTS[2],
        RECOMMENDATIONS[1],
        PLAYLISTS[1],
        PLAYLISTS[4],
        RECOMMENDATIONS[3],
        PLAYLISTS[6],
        PLAYLISTS[7],
    ],
    // Apple Music recommends one item in several groups.
    recommendations: [...RECOMMENDATIONS, RECOMMENDATIONS[0]],
};

export function listTracks({ id, title, artworkId }) {
    return TRACK_TITLES.map((trackTitle, index) => ({
        id: `${id}/${index}`,
        title: trackTitle,
        subtitle: title,
        artworkId,
    }));
}
