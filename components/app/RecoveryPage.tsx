import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { PaletteContext } from '@/components/ui/theme';
import { PALETTES } from '@/lib/theme/tokens';
import { useHost } from './context';

/** Shown when a screen throws or the app cannot open. It relies on nothing that could have failed. */
export function RecoveryPage({ error, retry }: ErrorBoundaryProps) {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  const host = useHost();
  useEffect(() => void SplashScreen.hideAsync(), []);

  async function tryAgain() {
    // An open sheet may be what threw, and would only throw again.
    const app = await host.open().catch(() => null);
    app?.follower.stop();
    app?.tools.closeAll();
    await app?.transfer.dismiss();
    await retry();
  }
  return (
    <PaletteContext value={palette}>
      <View style={{ flex: 1, justifyContent: 'center', backgroundColor: palette.page }}>
        <StateView
          icon="bandage-outline"
          title="Something went wrong"
          message="Your maps, flags and trails are safe, and a recording carries on."
        >
          <Text variant="small" tone="softInk" centered selectable numberOfLines={6}>
            {error.message}
          </Text>
          <Button kind="primary" label="Try again" onPress={tryAgain} />
        </StateView>
      </View>
    </PaletteContext>
  );
}
