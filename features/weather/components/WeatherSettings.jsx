// SCAFFOLD
export default function WeatherSettings() {
    return null;
}
