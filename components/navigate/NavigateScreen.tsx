import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useApp, useLibrary, usePosition, useSetting } from '@/components/app/context';
import { useWhileShown } from '@/components/app/hooks';
import { MissingFlag } from '@/components/flags/MissingFlag';
import { useElevation } from '@/components/flags/useElevation';
import { useGoToMap } from '@/components/map/hooks';
import { Daylight } from '@/components/position/Daylight';
import { FixWarning, NoFixView } from '@/components/position/LocationState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { goBack, Page, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LAYOUT } from '@/components/ui/theme';
import type { Flag } from '@/lib/flags/flag';
import { boundsOf, clamp } from '@/lib/geo/bbox';
import type { Fix } from '@/lib/position/fix';
import { guidanceTo } from '@/lib/position/guidance';
import { travelMs } from '@/lib/routing/travel';
import { formatBearing, formatDistance, formatHeight } from '@/lib/units/format';
import { Arrow } from './Arrow';

export function NavigateScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { position, services, target, tools } = useApp();
  const flag = useLibrary('flags').get(id);
  const fix = usePosition((state) => state.fix);
  const goToMap = useGoToMap();
  useWhileShown(position.watchFix);
  useWhileShown(position.watchHeading);
  useWhileShown(services.system.holdAwake);
  useEffect(() => {
    target.setState(id, true);
    tools.close('flag');
  }, [target, tools, id]);
  if (!flag) return <MissingFlag title="Navigate" />;

  function end() {
    target.setState(null, true);
    goBack();
  }

  return (
    <Screen
      title={flag.name}
      actions={
        <>
          <Button label="End" onPress={end} />
          <Button
            kind="primary"
            label="Show on map"
            icon="map-outline"
            onPress={() => goToMap({ bbox: boundsOf([flag, fix ?? flag]) })}
          />
        </>
      }
    >
      <Page>
        {fix ? <Guidance flag={flag} fix={fix} /> : <NoFixView />}
        {flag.notes !== '' && flag.origin !== 'download' && (
          <Card>
            <Text selectable>{flag.notes}</Text>
          </Card>
        )}
      </Page>
    </Screen>
  );
}

function Guidance({ flag, fix }: { flag: Flag; fix: Fix }) {
  const { system } = useApp().services;
  const units = useSetting('units');
  const stale = usePosition((state) => state.stale);
  const elevationM = useElevation(flag);
  const { distanceM, trueDeg, magneticDeg, climbM, ...way } = guidanceTo(flag, elevationM, fix);
  const arrived = way.arrived && !stale;
  const size = clamp(useWindowDimensions().height - 400, 170, 320);
  useEffect(() => {
    if (arrived) system.tick();
  }, [arrived, system]);

  const down = climbM !== null && climbM < 0;
  return (
    <View style={[LAYOUT.stack, styles.guidance]}>
      <FixWarning />
      {arrived ? <Banner kind="good" text="You have arrived" /> : <CompassWarning />}
      <View style={styles.dial}>
        <Arrow withDial bearingDeg={trueDeg} size={size} />
        <Text variant="readout" maxFontSizeMultiplier={1.2}>
          {formatDistance(distanceM, units)}
        </Text>
      </View>
      <Figures
        figures={[
          { icon: 'compass-outline', label: 'True', value: formatBearing(trueDeg) },
          { icon: 'magnet-outline', label: 'Magnetic', value: formatBearing(magneticDeg) },
          { icon: 'triangle-outline', label: 'Elevation', value: formatHeight(elevationM, units) },
          {
            icon: down ? 'trending-down-outline' : 'trending-up-outline',
            label: down ? 'Descent' : 'Climb',
            value: formatHeight(climbM && Math.abs(climbM), units),
          },
        ]}
      />
      {!arrived && <Daylight place={flag} travelMs={travelMs('foot', distanceM, climbM)} />}
    </View>
  );
}

function CompassWarning() {
  const state = usePosition(({ heading }) => (heading?.poor ? 'poor' : heading?.from));
  if (state === 'compass') return null;
  if (state === 'poor')
    return (
      <Banner
        kind="caution"
        icon="infinite-outline"
        title="Calibrate compass"
        text="Move the phone in a figure eight, away from metal."
      />
    );
  if (state === 'travel')
    return (
      <Banner
        icon="walk-outline"
        text="No compass. The arrow is set by your direction of travel."
      />
    );
  return (
    <Banner
      kind="caution"
      icon="walk-outline"
      text="No compass, so north is up. Walk a few steps to set the arrow."
    />
  );
}

const styles = StyleSheet.create({
  guidance: { flexGrow: 1 },
  dial: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
