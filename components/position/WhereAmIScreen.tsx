import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp, usePosition, useSetting } from '@/components/app/context';
import { useLoaded, useNow, useWhileShown } from '@/components/app/hooks';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Page, Screen } from '@/components/ui/Screen';
import { Note, Text } from '@/components/ui/Text';
import { LAYOUT } from '@/components/ui/theme';
import { FORMAT_NAMES, printCoordinates } from '@/lib/coordinates/print';
import type { Fix } from '@/lib/position/fix';
import {
  describeFrom,
  formatAccuracy,
  positionMessage,
  referencesNear,
  RESCUE_FORMATS,
} from '@/lib/position/whereAmI';
import { wait } from '@/lib/system/attempts';
import { formatDuration, formatHeight } from '@/lib/units/format';
import { FixWarning, NoFixView } from './LocationState';

export function WhereAmIScreen() {
  const { position, services } = useApp();
  useWhileShown(position.watchFix);
  useWhileShown(services.system.holdAwake);
  const fix = usePosition((state) => state.fix);
  return fix ? (
    <PositionCard fix={fix} />
  ) : (
    <Screen title="Where am I">
      <NoFixView />
    </Screen>
  );
}

/** Looked for again every ten meters or so, not at every fix. */
function useReferences(fix: Fix) {
  const { library } = useApp();
  const lat = Math.round(fix.lat * 1e4) / 1e4;
  const lon = Math.round(fix.lon * 1e4) / 1e4;
  const find = useCallback(
    (signal: AbortSignal) => wait(0, signal).then(() => referencesNear(library, { lat, lon })),
    [library, lat, lon],
  );
  return useLoaded(find).value ?? [];
}

function PositionCard({ fix }: { fix: Fix }) {
  const { notices, services } = useApp();
  const units = useSetting('units');
  const now = useNow();
  const references = useReferences(fix);
  const message = () => positionMessage(fix, references, units);

  async function copy() {
    if (await notices.attempt("Couldn't copy", services.system.copyText(message())))
      notices.show({ text: 'Copied' });
  }

  return (
    <Screen
      title="Where am I"
      actions={
        <>
          <Button label="Copy" icon="copy-outline" onPress={copy} />
          <Button
            kind="primary"
            label="Share"
            icon="share-outline"
            onPress={() =>
              void notices.attempt("Couldn't share", services.system.shareText(message()))
            }
          />
        </>
      }
    >
      <Page>
        <FixWarning />
        <Card>
          {RESCUE_FORMATS.map((format) => (
            <View key={format}>
              <Note>
                {format === 'dd' ? `${FORMAT_NAMES.dd} · datum WGS84` : FORMAT_NAMES[format]}
              </Note>
              <Text variant="mono" bold selectable style={styles.coordinates}>
                {printCoordinates(fix, format).replace(/′ /, '′\n')}
              </Text>
            </View>
          ))}
          {references.length > 0 && <Divider />}
          {references.map((reference) => (
            <View key={reference.kind} style={LAYOUT.line}>
              <Icon
                name={reference.kind === 'flag' ? 'flag-outline' : 'trail-sign-outline'}
                tone="accent"
              />
              <Text bold selectable style={LAYOUT.fill}>
                {describeFrom(reference, fix, units)}
              </Text>
            </View>
          ))}
          <Figures
            figures={[
              {
                icon: 'triangle-outline',
                label: 'Elevation',
                value: formatHeight(fix.elevationM, units),
              },
              { icon: 'locate-outline', label: 'Accuracy', value: formatAccuracy(fix, units) },
              {
                icon: 'time-outline',
                label: 'Age of fix',
                value: formatDuration(Math.max(0, now - fix.t)),
              },
            ]}
          />
        </Card>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ coordinates: { fontSize: 22, lineHeight: 28 } });
