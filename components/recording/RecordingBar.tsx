import { StyleSheet } from 'react-native';
import { useSetting } from '@/components/app/context';
import { useGoToMap } from '@/components/map/hooks';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { LAYOUT, usePalette } from '@/components/ui/theme';
import { SPACE, TARGET } from '@/lib/theme/tokens';
import { formatDistance } from '@/lib/units/format';
import { useRecording } from './useRecording';

/** Above the tabs while a recording is in progress. */
export function RecordingBar() {
  const palette = usePalette();
  const units = useSetting('units');
  const goToMap = useGoToMap();
  const { status, clock, lengthM } = useRecording();
  if (status === 'idle') return null;

  const paused = status === 'paused';
  const tone = paused ? 'caution' : 'danger';
  return (
    <Tappable
      aria-label="Trail in progress"
      onPress={() => goToMap({ kind: 'record' })}
      style={[
        LAYOUT.line,
        styles.bar,
        { backgroundColor: paused ? palette.cautionWash : palette.dangerWash },
      ]}
    >
      <Icon name={paused ? 'pause-circle' : 'radio-button-on'} tone={tone} />
      <Text variant="small" tone={tone} bold style={LAYOUT.fill}>
        {paused ? 'Recording paused' : 'Recording'}
      </Text>
      <Text variant="heading" tone={tone}>
        {formatDistance(lengthM, units)} · {clock}
      </Text>
      <Icon name="chevron-up" size={18} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: TARGET.least, paddingHorizontal: SPACE.lg } });
