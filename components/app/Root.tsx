import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaletteContext } from '@/components/ui/theme';
import { PALETTES } from '@/lib/theme/tokens';
import { AppContext, useHost, useSetting } from './context';
import { useLoaded } from './hooks';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until the app and its fonts are ready. A failure goes to the recovery page. */
export function Root({ children }: { children: ReactNode }) {
  const { value: app, failure } = useLoaded(useHost().open);
  const [fontsLoaded, fontError] = useFonts({
    BarlowCondensed_600SemiBold,
    BarlowCondensed_700Bold,
    ...Ionicons.font,
  });
  if (failure) throw new Error(failure);
  if (!app || !(fontsLoaded || fontError)) return null;
  return (
    <AppContext value={app}>
      <Themed>{children}</Themed>
    </AppContext>
  );
}

function Themed({ children }: { children: ReactNode }) {
  const appearance = useSetting('appearance');
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const palette = dark ? PALETTES.dark : PALETTES.light;
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
        {children}
      </GestureHandlerRootView>
    </PaletteContext>
  );
}
