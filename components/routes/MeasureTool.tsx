import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSetting } from '@/components/app/context';
import { MapSheet } from '@/components/map/MapSheet';
import { ProfileChart } from '@/components/trails/ProfileChart';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { Figures } from '@/components/ui/Figures';
import { Note, Text } from '@/components/ui/Text';
import { lengthOf, straightLeg } from '@/lib/routing/route';
import { SPACE } from '@/lib/theme/tokens';
import { formatDistance } from '@/lib/units/format';
import { climbFigures } from './climbFigures';
import { hintFor, StopsOnMap, UndoOrRemove, useLegsCourse, useStops } from './useStops';

export function MeasureTool() {
  const units = useSetting('units');
  const editor = useStops();
  const { stops } = editor;
  const legs = useMemo(
    () => stops.slice(1).map((stop, index) => straightLeg(stops[index], stop)),
    [stops],
  );
  const { value: course } = useLegsCourse(legs);

  return (
    <>
      <StopsOnMap editor={editor} places={stops} legs={legs} straight />
      <MapSheet
        title="Measure"
        subtitle={hintFor(editor)}
        opensAt="peek"
        pinned={
          <>
            <Figures
              figures={[
                {
                  icon: 'resize-outline',
                  label: 'Total',
                  value: formatDistance(lengthOf({ points: stops }), units),
                },
                ...climbFigures(course, units),
              ]}
            />
            <ChipRow>
              {legs.length === 0 && (
                <Note style={styles.segment}>Each segment’s length is listed here</Note>
              )}
              {legs.map((leg, index) => (
                <Note key={index} style={styles.segment}>
                  {`${index + 1}–${index + 2}  `}
                  <Text variant="small" bold>
                    {formatDistance(lengthOf(leg), units)}
                  </Text>
                </Note>
              ))}
            </ChipRow>
          </>
        }
        actions={
          <>
            <UndoOrRemove editor={editor} />
            <Button
              label="Clear"
              icon="close-circle-outline"
              disabled={stops.length === 0}
              onPress={() => editor.edit({ kind: 'clear' })}
            />
          </>
        }
      >
        {course?.figures.minEleM != null ? (
          <ProfileChart course={course} />
        ) : (
          <Note>The profile appears here inside a downloaded area.</Note>
        )}
      </MapSheet>
    </>
  );
}

const styles = StyleSheet.create({ segment: { paddingRight: SPACE.sm, paddingVertical: 2 } });
