import CalendarSettings from './components/CalendarSettings';
import CalendarTile from './components/CalendarTile';

export default { Tile: CalendarTile, SettingsRows: CalendarSettings };
