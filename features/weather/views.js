import WeatherSettings from './components/WeatherSettings';
import WeatherTile from './components/WeatherTile';

export default { Tile: WeatherTile, SettingsRows: WeatherSettings };
