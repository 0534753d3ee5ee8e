import BackupSettings from '../backup/components/BackupSettings';
import CalendarSettings from '../calendar/components/CalendarSettings';
import CameraSettings from '../cameras/components/CameraSettings';
import DisplaySettings from '../display/components/DisplaySettings';
import PermissionSettings from '../permissions/components/PermissionSettings';
import PinSettings from '../pin/components/PinSettings';
import PremiumSettings from '../premium/components/PremiumSettings';
import WeatherSettings from '../weather/components/WeatherSettings';
import AboutSettings from './components/AboutSettings';
import AppearanceSettings from './components/AppearanceSettings';
import HomeSettings from './components/HomeSettings';
import RegionSettings from './components/RegionSettings';

/** The sections of Settings in their groups. `id` is the last segment of a section's route. */
export const SECTION_GROUPS = [
    [
        { id: 'display', icon: 'brightness-6', Content: DisplaySettings },
        { id: 'appearance', icon: 'palette', Content: AppearanceSettings },
        { id: 'region', icon: 'translate', Content: RegionSettings },
        { id: 'pin', icon: 'dialpad', Content: PinSettings },
    ],
    [
        { id: 'home', icon: 'home-variant', Content: HomeSettings },
        { id: 'cameras', icon: 'cctv', Content: CameraSettings },
        { id: 'weather', icon: 'weather-partly-cloudy', Content: WeatherSettings },
        { id: 'calendar', icon: 'calendar-month', Content: CalendarSettings },
    ],
    [
        { id: 'premium', icon: 'crown', Content: PremiumSettings },
        { id: 'backup', icon: 'cloud-upload', Content: BackupSettings },
        { id: 'permissions', icon: 'hand-back-right', Content: PermissionSettings },
        { id: 'about', icon: 'information', Content: AboutSettings },
    ],
];

export function findSection(sectionId) {
    return SECTION_GROUPS.flat().find((section) => section.id === sectionId);
}
