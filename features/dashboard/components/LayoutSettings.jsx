// SCAFFOLD
export default function LayoutSettings() {
    return null;
}
