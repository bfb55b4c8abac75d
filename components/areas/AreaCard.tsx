import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/components/app/context';
import { useGoToMap } from '@/components/map/hooks';
import { Banner } from '@/components/ui/Banner';
import { Button, DeleteButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Confirm, OverAll } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Note, Text } from '@/components/ui/Text';
import { LAYOUT, usePalette } from '@/components/ui/theme';
import { isUnderWay, type MapArea } from '@/lib/areas/area';
import { contentsOf, problemsOf, progressOf, STATE_NAMES } from '@/lib/areas/words';
import { CORNER, SPACE } from '@/lib/theme/tokens';
import { SOURCE_NAMES } from '@/lib/tiles/mapSource';
import { formatBytes, formatDate } from '@/lib/units/format';
import { RenameArea } from './RenameArea';

const STATE_LOOKS = {
  queued: ['softInk', 'inset'],
  downloading: ['softInk', 'inset'],
  paused: ['caution', 'cautionWash'],
  complete: ['accent', 'accentWash'],
  failed: ['danger', 'dangerWash'],
} as const;

/** An area's name and state, and while it is unfinished its progress. */
export function AreaStatus({ area, lines = 3 }: { area: MapArea; lines?: number }) {
  const palette = usePalette();
  const active = useStore(useApp().downloads.state, (state) =>
    state.active?.id === area.id ? state.active : null,
  );
  const [tone, ground] = STATE_LOOKS[area.state];
  return (
    <View style={LAYOUT.stack}>
      <View style={LAYOUT.line}>
        <Text role="heading" variant="heading" numberOfLines={lines} style={LAYOUT.fill}>
          {area.name}
        </Text>
        <View style={[styles.state, { backgroundColor: palette[ground] }]}>
          <Text variant="caption" tone={tone} bold>
            {STATE_NAMES[area.state]}
          </Text>
        </View>
      </View>
      {area.state !== 'complete' && (
        <>
          <ProgressBar label={`Progress of ${area.name}`} share={area.progress} />
          <Note>{progressOf(area, active)}</Note>
        </>
      )}
    </View>
  );
}

export const AreaCard = memo(function AreaCard({ area }: { area: MapArea }) {
  const { downloads, map, notices, transfer } = useApp();
  const goToMap = useGoToMap();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const [busy, setBusy] = useState<string | null>(null);
  const problems = problemsOf(area);
  const { id, state } = area;
  const resumeLabel =
    state === 'complete'
      ? problems.length > 0 && 'Repair'
      : area.reason === 'storage' || state === 'paused'
        ? 'Resume'
        : 'Retry';

  async function during(doing: string, failure: string, work: Promise<unknown>) {
    setBusy(doing);
    await notices.attempt(failure, work);
    setBusy(null);
  }

  const report = (whole: boolean) =>
    notices.show({
      text: whole
        ? `Every file of “${area.name}” is on the phone`
        : 'Some files were missing or damaged. Repairing…',
    });

  function show() {
    map.setSource(area.source);
    goToMap({ bbox: area.bbox });
  }

  return (
    <Card>
      <View style={styles.heading}>
        <AreaStatus area={area} />
        <Note>
          {[
            SOURCE_NAMES[area.source],
            `zoom ${area.maxZoom}`,
            formatBytes(area.bytes),
            formatDate(area.createdAt),
          ].join(' · ')}
        </Note>
        {state === 'complete' && <Text variant="small">{contentsOf(area)}</Text>}
      </View>
      {problems.map((text) => (
        <Banner key={text} kind={state === 'failed' ? 'danger' : 'caution'} text={text} />
      ))}
      {busy ? (
        <Banner icon="hourglass-outline" text={busy} />
      ) : (
        <View style={styles.heading}>
          <View style={LAYOUT.line}>
            <Button label="Show on map" icon="map-outline" onPress={show} />
            {isUnderWay(area) ? (
              <Button
                label="Pause"
                icon="pause"
                onPress={() => notices.attempt("Couldn't pause", downloads.pause(id))}
              />
            ) : (
              resumeLabel && (
                <Button
                  kind="primary"
                  label={resumeLabel}
                  onPress={() => notices.attempt("Couldn't resume", downloads.resume(id))}
                />
              )
            )}
            <DeleteButton onPress={() => setDialog('delete')} />
          </View>
          <View style={LAYOUT.wrap}>
            <Chip label="Rename" icon="create-outline" onPress={() => setDialog('rename')} />
            {state === 'complete' && (
              <>
                <Chip label="Export" icon="share-outline" onPress={() => transfer.planExport(id)} />
                <Chip
                  label="Check"
                  icon="shield-checkmark-outline"
                  onPress={() =>
                    during(
                      'Checking every file…',
                      "Couldn't check the area",
                      downloads.check(id).then(report),
                    )
                  }
                />
              </>
            )}
          </View>
        </View>
      )}
      {dialog === 'rename' && (
        <OverAll>
          <RenameArea area={area} onClose={() => setDialog(null)} />
        </OverAll>
      )}
      {dialog === 'delete' && (
        <Confirm
          title={`Delete “${area.name}”?`}
          message="Its map leaves this phone, with the flags and trails that came with it. Your own, and any that you edited, stay."
          confirm="Delete area"
          onConfirm={() => during('Deleting…', "Couldn't delete the area", downloads.remove(id))}
          onClose={() => setDialog(null)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs },
  state: { paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: CORNER.round },
});
