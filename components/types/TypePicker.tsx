import { View } from 'react-native';
import { useLibrary } from '@/components/app/context';
import { Chip } from '@/components/ui/Chip';
import { Note } from '@/components/ui/Text';
import { LAYOUT } from '@/components/ui/theme';
import { typesOfKind } from '@/lib/types/editTypes';
import type { ItemKind } from '@/lib/types/itemType';

interface Props {
  kind: ItemKind;
  label?: string;
  value: string | null;
  onChange(typeId: string): void;
  except?: string;
}

export function TypePicker({ kind, label = 'Type', value, onChange, except }: Props) {
  const types = typesOfKind(useLibrary('types'), kind).filter(({ id }) => id !== except);
  return (
    <View>
      <Note bold>{label}</Note>
      <View role="radiogroup" aria-label={label} style={LAYOUT.wrap}>
        {types.map(({ id, name, colour }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            colour={colour}
            checked={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </View>
  );
}
