// SCAFFOLD
export default function CalendarSettings() {
    return null;
}
