import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { Platform, useColorScheme } from 'react-native';
import { type ThemeSetting, themeSettingItem } from '../services/deviceStorage';
import { CHART_COLORS, type ColorScheme, type Palette, PALETTES } from '../theme/colors';
import { useRequiredContext } from './useRequiredContext';

interface Appearance {
  scheme: ColorScheme;
  /** For props that take a color value. Prefer classes such as `bg-surface` elsewhere. */
  colors: Palette;
  chartColors: readonly string[];
  setting: ThemeSetting;
  changeSetting: (setting: ThemeSetting) => void;
}

const AppearanceContext = createContext<Appearance | null>(null);

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const [setting, setSetting] = useState<ThemeSetting>('system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = setting === 'system' ? systemScheme : setting;

  useEffect(() => {
    void themeSettingItem.read().then((storedSetting) => setSetting(storedSetting ?? 'system'));
  }, []);

  useLayoutEffect(() => {
    // NativeWind resolves "system" only on phones.
    colorScheme.set(Platform.OS === 'web' ? scheme : setting);
  }, [scheme, setting]);

  const appearance = useMemo<Appearance>(
    () => ({
      scheme,
      colors: PALETTES[scheme],
      chartColors: CHART_COLORS[scheme],
      setting,
      changeSetting: (newSetting) => {
        setSetting(newSetting);
        void themeSettingItem.write(newSetting);
      },
    }),
    [scheme, setting],
  );

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </AppearanceContext>
  );
}

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext, 'AppearanceContext');
}
