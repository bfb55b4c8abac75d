import { useState } from 'react';
import { useApp } from '@/components/app/context';
import { TypePicker } from '@/components/types/TypePicker';
import { Button, DeleteButton } from '@/components/ui/Button';
import { Dialog, OverAll } from '@/components/ui/Dialog';
import type { Listed } from '@/lib/items/listing';
import { removeItems } from '@/lib/items/removeItems';
import { changeType } from '@/lib/types/editTypes';
import type { ItemKind } from '@/lib/types/itemType';
import { counted } from '@/lib/units/format';

interface Props {
  kind: ItemKind;
  items: readonly Listed[];
  onDone(): void;
}

export function SelectionActions({ kind, items, onDone }: Props) {
  const app = useApp();
  const [retyping, setRetyping] = useState(false);
  const disabled = items.length === 0;
  const cancel = () => setRetyping(false);

  async function retype(typeId: string) {
    cancel();
    if (
      await app.notices.attempt("Couldn't change the type", changeType(app.library, items, typeId))
    )
      onDone();
  }

  return (
    <>
      <DeleteButton
        disabled={disabled}
        onPress={async () => (await removeItems(app, items)) && onDone()}
      />
      <Button
        compact
        label="Change type"
        icon="color-palette-outline"
        disabled={disabled}
        onPress={() => setRetyping(true)}
      />
      <Button
        label="Email"
        icon="mail-outline"
        disabled={disabled}
        onPress={() => app.transfer.send(items, 'mail')}
      />
      <Button
        kind="primary"
        label="Share"
        icon="share-outline"
        disabled={disabled}
        onPress={() => app.transfer.send(items, 'share')}
      />
      {retyping && (
        <OverAll>
          <Dialog
            title="Change type"
            onClose={cancel}
            actions={<Button label="Cancel" onPress={cancel} />}
          >
            <TypePicker
              kind={kind}
              label={`New type for ${counted(items.length, kind)}`}
              value={null}
              onChange={retype}
            />
          </Dialog>
        </OverAll>
      )}
    </>
  );
}
