import {createContext, useContext, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {palettes} from './tokens';

const ThemeContext = createContext({
  colorScheme: 'light',
  colors: palettes.light,
});

export function useTheme() {
  return useContext(ThemeContext);
}

/** Provides the theme. An omitted prop keeps the enclosing provider's value. */
export function ThemeProvider({colorScheme, bodyFontFamily, children}) {
  const parentTheme = useTheme();
  const theme = useMemo(() => {
    const resolvedScheme = colorScheme ?? parentTheme.colorScheme;
    return {
      colorScheme: resolvedScheme,
      colors: palettes[resolvedScheme],
      bodyFontFamily: bodyFontFamily ?? parentTheme.bodyFontFamily,
    };
  }, [colorScheme, bodyFontFamily, parentTheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns a hook that gives the StyleSheet of `defineStyles(colors)` for the current theme. */
export function createThemedStyles(defineStyles) {
  const styleSheets = {};
  return function useStyles() {
    const {colorScheme, colors} = useTheme();
    styleSheets[colorScheme] ??= StyleSheet.create(defineStyles(colors));
    return styleSheets[colorScheme];
  };
}
