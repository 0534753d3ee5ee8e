import ClockTile from './components/ClockTile';

export default { Tile: ClockTile };
