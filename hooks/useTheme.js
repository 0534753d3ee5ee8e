import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** Returns the colours of the current scheme, as built by createTheme. */
export default function useTheme() {
    return useContext(ThemeContext);
}
