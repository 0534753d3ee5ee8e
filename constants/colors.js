export const DEFAULT_ACCENT = '#8947ca';
export const WHITE = '#ffffff';
export const BLACK = '#000000';

/** Fill colours for device states. As a text colour, pass one through `theme.getReadableColor`. */
export const TONES = {
    amber: '#ffc145',
    orange: '#ff8a3d',
    red: '#ff5252',
    pink: '#f06ba8',
    green: '#5fd08a',
    teal: '#3ccfc0',
    blue: '#4fc3f7',
    indigo: '#5b6cf0',
};

export const SWATCHES = { violet: DEFAULT_ACCENT, ...TONES };

export const PALETTES = {
    dark: {
        text: WHITE,
        textSecondary: '#b4b5c4',
        card: 'rgba(255, 255, 255, 0.05)',
        cardOverPhoto: 'rgba(22, 22, 32, 0.86)',
        border: 'rgba(255, 255, 255, 0.08)',
        fill: 'rgba(255, 255, 255, 0.09)',
        fillStrong: 'rgba(255, 255, 255, 0.2)',
        sheet: '#191a26',
        elevated: '#2a2b3c',
        contrastReference: '#3a3b4c',
        photoScrim: 'rgba(10, 10, 18, 0.62)',
    },
    light: {
        text: '#17172a',
        textSecondary: '#53546a',
        card: 'rgba(255, 255, 255, 0.82)',
        cardOverPhoto: 'rgba(255, 255, 255, 0.92)',
        border: 'rgba(26, 27, 46, 0.08)',
        fill: 'rgba(26, 27, 46, 0.07)',
        fillStrong: 'rgba(26, 27, 46, 0.18)',
        sheet: '#f2f1f8',
        elevated: WHITE,
        contrastReference: '#dddce8',
        photoScrim: 'rgba(246, 245, 251, 0.62)',
    },
};

/** Colours that are equal in both schemes: the backdrop of overlays, and anything drawn over video. */
export const FIXED_COLORS = {
    backdrop: 'rgba(0, 0, 0, 0.5)',
    mediaBackground: BLACK,
    mediaScrim: 'rgba(0, 0, 0, 0.62)',
    mediaText: WHITE,
    knob: WHITE,
};

export const BACKGROUND_PRESETS = {
    midnight: { dark: ['#1a1b2e', '#16161e', BLACK], light: ['#ebe8f8', '#eeedf4', '#e1e3ee'] },
    ocean: { dark: ['#0e2a40', '#0d1826', '#02060b'], light: ['#dcecf8', '#e8f1f7', '#d9e5f0'] },
    forest: { dark: ['#132c24', '#101b18', '#030605'], light: ['#deefe3', '#ebf2eb', '#dde7de'] },
    ember: { dark: ['#361c19', '#1e1414', '#070303'], light: ['#fbe6d8', '#f6eee8', '#efe1da'] },
    plum: { dark: ['#311835', '#1b1220', '#060308'], light: ['#f6e1f0', '#f3ebf3', '#e8dfed'] },
    graphite: { dark: ['#232326', '#161618', BLACK], light: ['#ededef', '#ececee', '#e0e0e3'] },
};
