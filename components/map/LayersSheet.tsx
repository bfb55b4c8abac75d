import { StyleSheet, View } from 'react-native';
import { useApp, useLibrary, useMapState, useSetting } from '@/components/app/context';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { TypeBadge } from '@/components/types/TypeBadge';
import { Heading, Rows } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { LAYOUT, usePalette } from '@/components/ui/theme';
import { CORNER, SPACE } from '@/lib/theme/tokens';
import { MAP_SOURCES, SOURCE_NAMES, type MapSource } from '@/lib/tiles/mapSource';
import { typesOfKind } from '@/lib/types/editTypes';
import { KIND_NAMES, KINDS } from '@/lib/types/itemType';
import { MapSheet } from './MapSheet';
import { SourcePicture } from './SourcePicture';

const CAPTIONS: Record<MapSource, string> = {
  topo: 'Contours and names',
  hybrid: 'Photos with contours',
};

export function LayersSheet() {
  const { settings } = useApp();
  const types = useLibrary('types');
  const hidden = useSetting('hiddenTypeIds');
  const toggle = (id: string) =>
    settings.setState({
      hiddenTypeIds: hidden.includes(id) ? hidden.filter((other) => other !== id) : [...hidden, id],
    });

  return (
    <MapSheet title="Layers">
      <View role="radiogroup" aria-label="Map source" style={LAYOUT.columns}>
        {MAP_SOURCES.map((source) => (
          <SourceCard key={source} source={source} />
        ))}
      </View>
      <Rows>
        <SettingSwitch
          setting="showAreaOutlines"
          title="Downloaded-area outlines"
          icon="scan-outline"
        />
        <SettingSwitch setting="showUtmGrid" title="UTM grid" icon="grid-outline" />
      </Rows>
      {KINDS.map((kind) => (
        <Deferred key={kind}>
          <Heading>{`${KIND_NAMES[kind]}s`}</Heading>
          <Rows>
            {typesOfKind(types, kind).map((type) => (
              <Row
                key={type.id}
                role="switch"
                title={type.name}
                leading={<TypeBadge type={type} />}
                checked={!hidden.includes(type.id)}
                onPress={() => toggle(type.id)}
              />
            ))}
          </Rows>
        </Deferred>
      ))}
    </MapSheet>
  );
}

function SourceCard({ source }: { source: MapSource }) {
  const { map } = useApp();
  const palette = usePalette();
  const chosen = useMapState((state) => state.source === source);
  const look = chosen
    ? { backgroundColor: palette.accentWash, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.line };
  return (
    <Tappable
      role="radio"
      aria-label={SOURCE_NAMES[source]}
      aria-checked={chosen}
      onPress={() => map.setSource(source)}
      style={[styles.card, look]}
    >
      <SourcePicture source={source} />
      <View style={styles.caption}>
        <Text variant="heading" tone={chosen ? 'accent' : 'ink'}>
          {SOURCE_NAMES[source]}
        </Text>
        <Text variant="caption" tone="softInk">
          {CAPTIONS[source]}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: CORNER.card, borderWidth: 2, overflow: 'hidden' },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
