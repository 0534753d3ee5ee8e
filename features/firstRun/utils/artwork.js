const HOME_ARTWORK = {
    icon: 'home-variant',
    toneName: 'amber',
    satellites: [
        { icon: 'lightbulb', toneName: 'amber' },
        { icon: 'blinds-horizontal' },
        { icon: 'thermostat', toneName: 'orange' },
        { icon: 'garage-variant' },
        { icon: 'lock', toneName: 'green' },
    ],
};

/** The picture of each step: `icon`, or the app's mark without one, in a glow of `toneName` among `satellites`. */
export const STEP_ARTWORK = {
    welcome: {
        toneName: 'amber',
        satellites: [
            { icon: 'cctv', toneName: 'blue' },
            { icon: 'calendar-month', toneName: 'pink' },
            { icon: 'lightbulb', toneName: 'amber' },
            { icon: 'lock', toneName: 'green' },
            { icon: 'thermostat', toneName: 'orange' },
        ],
    },
    home: HOME_ARTWORK,
    chooseHome: { ...HOME_ARTWORK, icon: 'home-group' },
    noHome: {
        icon: 'home-search',
        toneName: 'amber',
        satellites: [
            { icon: 'cctv', toneName: 'blue' },
            { icon: 'clock-outline', toneName: 'green' },
            { icon: 'weather-partly-cloudy', toneName: 'amber' },
            { icon: 'lightbulb-off' },
            { icon: 'calendar-month', toneName: 'pink' },
        ],
    },
    localNetwork: {
        icon: 'cctv',
        toneName: 'blue',
        satellites: [
            { icon: 'wifi', toneName: 'blue' },
            { icon: 'router-wireless' },
            { icon: 'doorbell-video', toneName: 'teal' },
            { icon: 'webcam' },
            { icon: 'shield-check', toneName: 'green' },
        ],
    },
    calendar: {
        icon: 'calendar-month',
        toneName: 'pink',
        satellites: [
            { icon: 'cake-variant', toneName: 'amber' },
            { icon: 'school' },
            { icon: 'airplane', toneName: 'blue' },
            { icon: 'recycle' },
            { icon: 'soccer', toneName: 'green' },
        ],
    },
    camera: {
        icon: 'walk',
        toneName: 'teal',
        satellites: [
            { icon: 'white-balance-sunny', toneName: 'amber' },
            { icon: 'gesture-tap' },
            { icon: 'camera-front-variant', toneName: 'blue' },
            { icon: 'weather-night' },
            { icon: 'shield-check', toneName: 'green' },
        ],
    },
};
