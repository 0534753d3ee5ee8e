// SCAFFOLD
export default function CrashReportSettings() {
    return null;
}
