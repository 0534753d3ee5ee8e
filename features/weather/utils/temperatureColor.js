const TONE_BANDS = [
    { belowCelsius: -5, toneName: 'indigo' },
    { belowCelsius: 5, toneName: 'blue' },
    { belowCelsius: 12, toneName: 'teal' },
    { belowCelsius: 18, toneName: 'green' },
    { belowCelsius: 25, toneName: 'amber' },
    { belowCelsius: 32, toneName: 'orange' },
    { belowCelsius: Infinity, toneName: 'red' },
];

export function getTemperatureColor(celsius, theme) {
    return theme.tones[TONE_BANDS.find((band) => celsius < band.belowCelsius).toneName];
}
