import { useState } from 'react';
import { useApp } from '@/components/app/context';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import type { MapArea } from '@/lib/areas/area';
import { nameProblem } from '@/lib/storage/fields';

export function RenameArea({ area, onClose }: { area: MapArea; onClose(): void }) {
  const { downloads, notices } = useApp();
  const [name, setName] = useState(area.name);
  const error = nameProblem(name);
  const save = async () =>
    !error &&
    (await notices.attempt("Couldn't rename the area", downloads.rename(area.id, name.trim()))) &&
    onClose();
  return (
    <Dialog
      title="Rename area"
      onClose={onClose}
      actions={<Button kind="primary" label="Save" disabled={Boolean(error)} onPress={save} />}
    >
      <Field
        label="Name"
        value={name}
        onChange={setName}
        error={error}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
