import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp, useMapState, useOnline } from '@/components/app/context';
import { useScenePart } from '@/components/map/hooks';
import { MapSheet, useTool } from '@/components/map/MapSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Choice, optionsOf } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Note, Text } from '@/components/ui/Text';
import { ESTIMATED_TILE_BYTES, MAX_ZOOMS, type MaxZoom } from '@/lib/areas/area';
import { areaDraftPart } from '@/lib/areas/areaScene';
import { bringsItems } from '@/lib/areas/downloadExtras';
import { refusalOf, tileCountOf, type Shape } from '@/lib/areas/ground';
import { numbered } from '@/lib/areas/strip';
import { nameProblem } from '@/lib/storage/fields';
import { SPACE } from '@/lib/theme/tokens';
import { SOURCE_NAMES } from '@/lib/tiles/mapSource';
import { counted, formatBytes } from '@/lib/units/format';
import { useFreeBytes } from './useFreeBytes';

const ZOOM_OPTIONS = MAX_ZOOMS.map((value) => ({
  value,
  label: String(value),
  name: `Max zoom ${value}`,
}));

const ZOOM_MEANINGS: Record<MaxZoom, string> = {
  12: 'Zoom 12 is an overview, with roads and lakes',
  13: 'Zoom 13 shows contours, but few trails',
  14: 'Zoom 14 shows contours and trails',
  15: 'Zoom 15 is as sharp as a paper topo sheet',
  16: 'Zoom 16 has all the detail there is',
};

interface Props {
  title: string;
  suggestedName: string;
  /** Memoized. Empty while they are being worked out. */
  shapes: readonly Shape[];
  maxZoom: MaxZoom;
  onMaxZoom(zoom: MaxZoom): void;
  /** Further choices. */
  children?: ReactNode;
}

/** The choices and the bill for a download, whether of a rectangle or along a trail. */
export function DownloadSheet({
  title,
  suggestedName,
  shapes,
  maxZoom,
  onMaxZoom,
  children,
}: Props) {
  const { downloads, map, notices } = useApp();
  const { close, onTop } = useTool();

  const source = useMapState((state) => state.source);
  const online = useOnline();
  const freeBytes = useFreeBytes();
  const [name, setName] = useState(suggestedName);
  useScenePart(
    'areaDraft',
    useMemo(() => (onTop ? areaDraftPart(shapes) : null), [shapes, onTop]),
  );

  const { tiles, refusal } = useMemo(
    () => ({
      tiles: shapes.reduce((sum, shape) => sum + tileCountOf(shape), 0),
      refusal: shapes.map(refusalOf).find(Boolean),
    }),
    [shapes],
  );
  const bytes = tiles * ESTIMATED_TILE_BYTES;
  const caution = [
    bytes > (freeBytes ?? Infinity) && 'This may not fit in the free space on this phone.',
    !online && "You're offline. It will start when there is a connection.",
    !shapes.every(bringsItems) && 'An area this large comes without flags and trails.',
    shapes.some(({ bbox, strip }) => !strip && (bbox[0] === -180 || bbox[2] === 180)) &&
      'An area ends at 180°. Download the other side as a second one.',
  ].find(Boolean);

  async function download() {
    const adding = downloads.add(numbered(shapes, name.trim(), source));
    if (!(await notices.attempt("Couldn't start the download", adding))) return;
    close();
    if (!online) notices.show({ text: 'It will download when there is a connection' });
  }

  return (
    <MapSheet
      title={title}
      subtitle={ZOOM_MEANINGS[maxZoom]}
      pinned={
        <>
          <View style={styles.bill}>
            <Text variant="heading" tone={refusal ? 'danger' : 'accent'}>
              {counted(tiles, 'tile')} · about {formatBytes(bytes)}
            </Text>
            {freeBytes !== undefined && <Note>{formatBytes(freeBytes)} free</Note>}
          </View>
          {refusal ? (
            <Banner kind="danger" text={refusal} />
          ) : (
            caution && <Banner kind="caution" text={caution} />
          )}
        </>
      }
      actions={
        <Button
          kind="primary"
          label="Download"
          icon="download-outline"
          disabled={Boolean(refusal ?? nameProblem(name)) || shapes.length === 0}
          onPress={download}
        />
      }
    >
      {children}
      <Choice
        label="Max zoom"
        labelAt="beside"
        options={ZOOM_OPTIONS}
        value={maxZoom}
        onChange={onMaxZoom}
      />
      <Choice
        label="Source"
        labelAt="beside"
        options={optionsOf(SOURCE_NAMES)}
        value={source}
        onChange={map.setSource}
      />
      <Field
        label="Name"
        labelAt="beside"
        value={name}
        onChange={setName}
        error={nameProblem(name)}
        selectTextOnFocus
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  bill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
