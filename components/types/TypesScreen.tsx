import { useMemo, useState } from 'react';
import { useLibrary } from '@/components/app/context';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice, optionsOf } from '@/components/ui/Choice';
import { OverAll } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Page, Screen } from '@/components/ui/Screen';
import { newId } from '@/lib/storage/fields';
import { groupBy } from '@/lib/system/groupBy';
import { itemsOfKind, TYPE_COLORS, typesOfKind } from '@/lib/types/editTypes';
import type { ItemKind, ItemType } from '@/lib/types/itemType';
import { counted } from '@/lib/units/format';
import { TypeBadge } from './TypeBadge';
import { TypeEditor } from './TypeEditor';

export function TypesScreen() {
  const [kind, setKind] = useState<ItemKind>('flag');
  const [editing, setEditing] = useState<ItemType | null>(null);
  const types = typesOfKind(useLibrary('types'), kind);
  const flags = useLibrary('flags');
  const trails = useLibrary('trails');
  const members = useMemo(
    () => groupBy(itemsOfKind({ flags, trails }, kind), (item) => item.typeId),
    [flags, trails, kind],
  );
  const countOf = (type: ItemType) => members.get(type.id)?.length ?? 0;

  function add() {
    const unused = Object.values(TYPE_COLORS).find(
      (colour) => !types.some((type) => type.colour === colour),
    );
    setEditing({ id: newId(), kind, name: '', colour: unused ?? TYPE_COLORS.Red, editedAt: null });
  }

  return (
    <Screen
      title="Types"
      actions={<Button kind="primary" icon="add" label={`New ${kind} type`} onPress={add} />}
    >
      <Page>
        <Choice
          label="Kind"
          options={optionsOf({ flag: 'Flag types', trail: 'Trail types' })}
          value={kind}
          onChange={setKind}
        />
        <Card rows>
          {types.map((type) => (
            <Row
              key={type.id}
              title={type.name}
              subtitle={counted(countOf(type), kind)}
              leading={<TypeBadge type={type} />}
              onPress={() => setEditing(type)}
            />
          ))}
        </Card>
      </Page>
      {editing && (
        <OverAll>
          <TypeEditor
            type={editing}
            memberCount={countOf(editing)}
            onClose={() => setEditing(null)}
          />
        </OverAll>
      )}
    </Screen>
  );
}
