import { useColorScheme } from 'react-native';

import { ThemeContext } from '../hooks/useTheme';
import { useConfigStore } from '../stores/configStore';
import { createTheme } from '../utils/theme';

/** Provides the theme of the system's scheme, or of `scheme` for a subtree that is drawn over video. */
export default function ThemeProvider({ scheme, children }) {
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const accent = useConfigStore((config) => config.settings.accent);
    const hasPhoto = useConfigStore((config) => config.settings.backgroundPath !== null);
    const theme = createTheme({ scheme: scheme ?? systemScheme, accent, hasPhoto });

    return <ThemeContext value={theme}>{children}</ThemeContext>;
}
