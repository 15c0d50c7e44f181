import { createContext, useContext, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../constants/theme';
import type { ThemePreference } from '../types/settings';

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

export const ThemeProvider = ({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>) => {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);
