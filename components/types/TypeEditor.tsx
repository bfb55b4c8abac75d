import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp, useLibrary } from '@/components/app/context';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Note, Text } from '@/components/ui/Text';
import { edited } from '@/lib/storage/fields';
import { SPACE, TARGET } from '@/lib/theme/tokens';
import { removeType, TYPE_COLORS, typeNameProblem, typesOfKind } from '@/lib/types/editTypes';
import type { ItemType } from '@/lib/types/itemType';
import { counted } from '@/lib/units/format';
import { TypePicker } from './TypePicker';

interface Props {
  type: ItemType;
  memberCount: number;
  onClose(): void;
}

export function TypeEditor(props: Props) {
  const { type, onClose } = props;
  const { library, notices } = useApp();
  const types = useLibrary('types');
  const [name, setName] = useState(type.name);
  const [colour, setColour] = useState(type.colour);
  const [error, setError] = useState<string>();
  const [removing, setRemoving] = useState(false);
  const isNew = type.name === '';
  const heir = typesOfKind(types, type.kind).find(({ id }) => id !== type.id);
  if (removing && heir)
    return <RemoveType {...props} heir={heir} onCancel={() => setRemoving(false)} />;

  async function save() {
    const next = edited(type, { name: name.trim(), colour });
    const problem = typeNameProblem(types, next);
    setError(problem);
    if (problem) return;
    if (
      await notices.attempt(
        "Couldn't save the type",
        library.change((draft) => draft.types.put(next)),
      )
    )
      onClose();
  }

  return (
    <Dialog
      title={isNew ? `New ${type.kind} type` : 'Edit type'}
      onClose={onClose}
      actions={
        <>
          {!isNew && heir && (
            <Button kind="danger" label="Delete" onPress={() => setRemoving(true)} />
          )}
          <Button kind="primary" label="Save" onPress={save} />
        </>
      }
    >
      <Field label="Name" value={name} onChange={setName} error={error} autoFocus={isNew} />
      <Note bold>Color</Note>
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {Object.entries(TYPE_COLORS).map(([label, value]) => (
          <Tappable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={value === colour}
            onPress={() => setColour(value)}
            style={[styles.swatch, { backgroundColor: value }]}
          >
            {value === colour && <Icon name="checkmark" size={24} tone="onAccent" />}
          </Tappable>
        ))}
      </View>
    </Dialog>
  );
}

function RemoveType({
  type,
  memberCount,
  heir,
  onCancel,
  onClose,
}: Props & { heir: ItemType; onCancel(): void }) {
  const { library, notices } = useApp();
  const [movedTo, setMovedTo] = useState(heir.id);
  const remove = async () =>
    (await notices.attempt("Couldn't delete the type", removeType(library, type, movedTo))) &&
    onClose();
  return (
    <Dialog
      title={`Delete “${type.name}”?`}
      onClose={onCancel}
      actions={
        <>
          <Button label="Cancel" onPress={onCancel} />
          <Button kind="danger" label="Delete" onPress={remove} />
        </>
      }
    >
      {memberCount > 0 ? (
        <TypePicker
          kind={type.kind}
          label={`Move its ${counted(memberCount, type.kind)} to`}
          except={type.id}
          value={movedTo}
          onChange={setMovedTo}
        />
      ) : (
        <Text tone="softInk">No {type.kind} has this type.</Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.md,
    maxWidth: 6 * (TARGET.least + SPACE.md),
  },
  swatch: {
    width: TARGET.least,
    height: TARGET.least,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
