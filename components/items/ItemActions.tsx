import { useApp } from '@/components/app/context';
import { Button, DeleteButton } from '@/components/ui/Button';
import type { Listed } from '@/lib/items/listing';
import { removeItems } from '@/lib/items/removeItems';

export const ORIGIN_NAMES: Record<Listed['origin'], string> = {
  user: 'Marked',
  recorded: 'Recorded',
  planned: 'Planned',
  import: 'Imported',
  download: 'From USGS',
};

/** The small buttons that stand before the main one in a flag's or a trail's dock. */
export function ItemActions({ item, onEdit }: { item: Listed; onEdit(): void }) {
  const app = useApp();
  return (
    <>
      <DeleteButton onPress={() => removeItems(app, [item])} />
      <Button
        compact
        label="Email"
        icon="mail-outline"
        onPress={() => app.transfer.send([item], 'mail')}
      />
      <Button
        compact
        label="Share"
        icon="share-outline"
        onPress={() => app.transfer.send([item], 'share')}
      />
      <Button compact label="Edit" icon="create-outline" onPress={onEdit} />
    </>
  );
}
