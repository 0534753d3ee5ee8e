export const FONT_FAMILIES = { medium: 'Inter_500Medium', bold: 'Inter_700Bold' };

export const TEXT_VARIANTS = {
    display: { size: 34, weight: 'bold' },
    title: { size: 22, weight: 'bold' },
    heading: { size: 17, weight: 'bold' },
    body: { size: 16, weight: 'medium' },
    label: { size: 14, weight: 'medium' },
    caption: { size: 13, weight: 'medium' },
};

/** Returns the line height in points of text set at `fontSize`. Large numerals are set tighter than prose. */
export function getLineHeight(fontSize) {
    return Math.ceil(fontSize * (fontSize >= 20 ? 1.18 : 1.3));
}
