import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  useApp,
  useLibrary,
  useMapState,
  useOnline,
  usePosition,
  useSetting,
} from '@/components/app/context';
import { DownloadProgress } from '@/components/areas/DownloadProgress';
import { TargetLine } from '@/components/navigate/TargetLine';
import { useAskForLocation } from '@/components/position/useWithFix';
import { Button } from '@/components/ui/Button';
import { Note, Text } from '@/components/ui/Text';
import { LAYOUT, usePalette } from '@/components/ui/theme';
import { isOnlyInOtherSource } from '@/lib/areas/coverage';
import { otherSource, SOURCE_NAMES } from '@/lib/tiles/mapSource';
import { CONTROL } from './MapButton';

/** Small cards at the top of the map. With a tool open they keep `quiet`. */
export const MapHints = ({ quiet }: { quiet: boolean }) => (
  <>
    <TargetLine quiet={quiet} />
    {!quiet && <FirstSteps />}
    {!quiet && <OtherSource />}
    {!quiet && <DownloadProgress />}
  </>
);

function Hint({
  title,
  message,
  children,
}: {
  title: string;
  message?: string;
  children: ReactNode;
}) {
  return (
    <View style={[CONTROL.card, { backgroundColor: usePalette().card }]}>
      <View>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message && <Note>{message}</Note>}
      </View>
      <View style={LAYOUT.line}>{children}</View>
    </View>
  );
}

function FirstSteps() {
  const { settings, tools } = useApp();
  const answered = useSetting('answeredHints');
  const unasked = usePosition((state) => state.permission === 'unasked');
  const hasAreas = useLibrary('areas').size > 0;
  const askForLocation = useAskForLocation();
  const hint = [unasked && 'location', !hasAreas && 'download'].find(
    (name) => name && !answered.includes(name),
  );
  if (!hint) return null;

  const answer = (then?: () => unknown) => () => {
    settings.setState({ answeredHints: [...answered, hint] });
    then?.();
  };
  return hint === 'location' ? (
    <Hint
      title="See where you are"
      message="Hachure uses your location to show you on the map and to record trails. There is no account and no tracking."
    >
      <Button label="Later" onPress={answer()} />
      <Button kind="primary" label="Continue" onPress={answer(askForLocation)} />
    </Hint>
  ) : (
    <Hint
      title="Take the map with you"
      message="Keep an area on this phone before you lose signal."
    >
      <Button label="Later" onPress={answer()} />
      <Button
        kind="primary"
        label="Choose an area"
        onPress={answer(() => tools.open({ kind: 'download' }))}
      />
    </Hint>
  );
}

function OtherSource() {
  const { map } = useApp();
  const stored = { areas: useLibrary('areas'), tileIndex: useLibrary('tileIndex') };
  const downloadedOnly = useSetting('downloadedOnly');
  const cutOff = !useOnline() || downloadedOnly;
  const other = useMapState(
    ({ source, view }) =>
      cutOff && isOnlyInOtherSource(stored, source, view) && otherSource(source),
  );
  if (!other) return null;
  return (
    <Hint title={`Only the ${SOURCE_NAMES[other]} map is downloaded here`}>
      <Button
        kind="primary"
        label={`Switch to ${SOURCE_NAMES[other]}`}
        onPress={() => map.setSource(other)}
      />
    </Hint>
  );
}
