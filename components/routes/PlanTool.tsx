import { useState } from 'react';
import { useApp, useSetting } from '@/components/app/context';
import { MapSheet, useTool } from '@/components/map/MapSheet';
import { ProfileChart } from '@/components/trails/ProfileChart';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Choice, optionsOf } from '@/components/ui/Choice';
import { ConfirmDiscard } from '@/components/ui/Dialog';
import { Figures } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { cautionsFor, savePlan } from '@/lib/routing/plan';
import { travelMs, type TravelMode } from '@/lib/routing/travel';
import { formatDistance, formatDuration } from '@/lib/units/format';
import { climbFigures } from './climbFigures';
import { useRoutedLegs } from './useRoutedLegs';
import { hintFor, StopsOnMap, UndoOrRemove, useLegsCourse, useStops } from './useStops';

const MODES = optionsOf<TravelMode>({ foot: 'On foot', bike: 'By bike', boat: 'By boat' });

export function PlanTool() {
  const { library, notices, plannedStops, tools } = useApp();
  const { close } = useTool();
  const units = useSetting('units');
  const [mode, setMode] = useState<TravelMode>('foot');
  const [ownTrails, setOwnTrails] = useState(false);
  const [straight, setStraight] = useState(false);
  const [closing, setClosing] = useState(false);
  const editor = useStops(plannedStops);
  const { places, legs, router, failure } = useRoutedLegs(editor.stops, mode, ownTrails);
  const { value: course, fresh } = useLegsCourse(legs);
  const { lengthM = 0, gainM = 0 } = course?.figures ?? {};
  const noLegs = legs.length === 0;
  const cautions = router?.isEmpty
    ? [
        'No downloaded trail near here suits this way of travel. Download the area first, or draw straight legs.',
      ]
    : cautionsFor(legs);

  async function save() {
    const trail =
      course &&
      (await savePlan(library, course.track, mode).catch((error) =>
        notices.fail("Couldn't save the route", error),
      ));
    if (!trail) return;
    close();
    tools.open({ kind: 'editTrail', trailId: trail.id, isNew: true });
  }

  return (
    <>
      <StopsOnMap editor={editor} places={places} legs={legs} straight={straight} />
      <MapSheet
        title="Plan a route"
        subtitle={router || failure ? hintFor(editor) : 'Reading the trails…'}
        onClose={() => (noLegs ? close() : setClosing(true))}
        halfShare={0.52}
        pinned={
          <>
            <Figures
              figures={[
                {
                  icon: 'resize-outline',
                  label: 'Distance',
                  value: formatDistance(lengthM, units),
                },
                ...climbFigures(course, units),
                {
                  icon: 'time-outline',
                  label: 'Time',
                  value: formatDuration(noLegs ? null : travelMs(mode, lengthM, gainM)),
                },
              ]}
            />
            {failure ? (
              <Banner kind="danger" text={failure} />
            ) : (
              cautions.length > 0 && <Banner kind="caution" text={cautions.join(' ')} />
            )}
          </>
        }
        actions={
          <>
            <UndoOrRemove editor={editor} />
            <Button
              kind="primary"
              label="Save"
              icon="checkmark"
              disabled={noLegs || !router || !fresh}
              onPress={save}
            />
          </>
        }
      >
        <Choice label="Way of travel" options={MODES} value={mode} onChange={setMode} />
        <ChipRow>
          <Chip
            label="Close the loop"
            disabled={noLegs}
            onPress={() => editor.edit({ kind: 'closeLoop' })}
          />
          <Chip
            label="Out and back"
            disabled={noLegs}
            onPress={() => editor.edit({ kind: 'outAndBack' })}
          />
          <Chip
            role="checkbox"
            label="Straight leg"
            checked={straight}
            onPress={() => setStraight(!straight)}
          />
        </ChipRow>
        {course && <ProfileChart course={course} />}
        <Row
          role="switch"
          title="Use my own trails too"
          checked={ownTrails}
          onPress={() => setOwnTrails(!ownTrails)}
        />
        {closing && <ConfirmDiscard onConfirm={close} onClose={() => setClosing(false)} />}
      </MapSheet>
    </>
  );
}
