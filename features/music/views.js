import MusicTile from './components/MusicTile';

export default { Tile: MusicTile };
