import { useState } from 'react';
import { useApp } from '@/components/app/context';
import { MapSheet, useTool } from '@/components/map/MapSheet';
import { TypePicker } from '@/components/types/TypePicker';
import { Button } from '@/components/ui/Button';
import { Confirm, ConfirmDiscard } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { removeItems } from '@/lib/items/removeItems';
import { edited, nameProblem, NOTES_LIMIT } from '@/lib/storage/fields';
import type { Trail } from '@/lib/trails/trail';

/** Edits a trail's name, type and notes. One that `isNew` has just been saved under a default name. */
export function TrailEditor({ trail, isNew }: { trail: Trail; isNew?: boolean }) {
  const app = useApp();
  const { close } = useTool();
  const [name, setName] = useState(trail.name);
  const [typeId, setTypeId] = useState(trail.typeId);
  const [notes, setNotes] = useState(trail.notes);
  const [asking, setAsking] = useState<'trail' | 'changes' | null>(null);
  const error = nameProblem(name);
  const changed = name !== trail.name || typeId !== trail.typeId || notes !== trail.notes;

  async function save() {
    const next = edited(trail, { name: name.trim(), typeId, notes: notes.trim() });
    const saving = app.library.change((draft) => changed && draft.trails.put(next));
    if (!(await app.notices.attempt("Couldn't save the trail", saving))) return;
    close();
    app.tools.open({ kind: 'trail', trailId: trail.id });
  }

  return (
    <MapSheet
      title={isNew ? 'New trail' : 'Edit trail'}
      subtitle={isNew ? 'It is already safe on this phone' : undefined}
      onClose={() => (changed ? setAsking('changes') : close())}
      actions={
        <>
          {isNew && <Button kind="danger" label="Discard" onPress={() => setAsking('trail')} />}
          <Button kind="primary" label="Save" disabled={Boolean(error)} onPress={save} />
        </>
      }
    >
      <Field label="Name" value={name} onChange={setName} error={error} selectTextOnFocus={isNew} />
      <TypePicker kind="trail" value={typeId} onChange={setTypeId} />
      {!isNew && (
        <Field label="Notes" multiline maxLength={NOTES_LIMIT} value={notes} onChange={setNotes} />
      )}
      {asking === 'changes' && <ConfirmDiscard onConfirm={close} onClose={() => setAsking(null)} />}
      {asking === 'trail' && (
        <Confirm
          title="Discard this trail?"
          message="It will be deleted from this phone."
          confirm="Discard trail"
          cancel="Keep it"
          onConfirm={() => removeItems(app, [trail])}
          onClose={() => setAsking(null)}
        />
      )}
    </MapSheet>
  );
}
