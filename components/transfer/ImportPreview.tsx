import { useState } from 'react';
import { useApp } from '@/components/app/context';
import { useGoToMap } from '@/components/map/hooks';
import { TypePicker } from '@/components/types/TypePicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Choice, optionsOf } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { unionOf } from '@/lib/geo/bbox';
import { reachesUs } from '@/lib/geo/usExtent';
import { describeCounts, type Choices, type Preview } from '@/lib/transfer/preview';
import { currentTypeId } from '@/lib/types/itemType';
import { counted } from '@/lib/units/format';

export function ImportPreview({ fileName, preview }: { fileName: string; preview: Preview }) {
  const { library, notices, transfer } = useApp();
  const goToMap = useGoToMap();
  const [conflicts, setConflicts] = useState<Choices['conflicts']>('both');
  const [typeIds, setTypeIds] = useState(() => ({
    flag: currentTypeId(library.state.getState(), 'flag', 'flag-waypoint'),
    trail: currentTypeId(library.state.getState(), 'trail', 'trail-hiking'),
  }));

  async function confirm() {
    const places = (await transfer.confirm(preview, { typeIds, conflicts }))?.filter(reachesUs);
    if (!places) return;
    notices.show({ text: 'Import finished' });
    if (places.length > 0) goToMap({ bbox: unionOf(places) });
  }

  return (
    <Dialog
      title="Import"
      subtitle={fileName}
      onClose={transfer.dismiss}
      actions={
        preview.changesAnything ? (
          <Button kind="primary" label="Confirm import" icon="checkmark" onPress={confirm} />
        ) : (
          <Button label="OK" onPress={transfer.dismiss} />
        )
      }
    >
      <Text variant="display" tone="accent">
        {describeCounts(preview.counts)}
      </Text>
      {preview.remarks.map((text) => (
        <Banner key={text} text={text} />
      ))}
      {!preview.changesAnything && <Text tone="softInk">There is nothing new in this file.</Text>}
      {preview.conflicts > 0 && (
        <Choice
          label={`${counted(preview.conflicts, 'item')} edited differently on both phones`}
          labelAt="above"
          options={optionsOf({ both: 'Keep both', newer: 'Use the newer' })}
          value={conflicts}
          onChange={setConflicts}
        />
      )}
      {preview.needsType.map((kind) => (
        <TypePicker
          key={kind}
          kind={kind}
          label={`Type for the ${kind}s`}
          value={typeIds[kind]}
          onChange={(id) => setTypeIds({ ...typeIds, [kind]: id })}
        />
      ))}
    </Dialog>
  );
}
