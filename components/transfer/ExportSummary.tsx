import { useState } from 'react';
import { useApp } from '@/components/app/context';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ZIP_LIMIT_BYTES } from '@/lib/formats/writeZip';
import { describeCounts } from '@/lib/transfer/preview';
import { countsOf, estimatedBytes, isOwn, keeping, type Selection } from '@/lib/transfer/selection';
import { formatBytes, formatDate } from '@/lib/units/format';

/** What a bundle will hold and how large it will be, before it is made. */
export function ExportSummary({
  everything,
  oneArea,
}: {
  everything: Selection;
  oneArea: boolean;
}) {
  const { transfer } = useApp();
  const [withOwn, setWithOwn] = useState(!oneArea);
  const selection = withOwn ? everything : keeping(everything, (item) => !isOwn(item));
  const bytes = estimatedBytes(selection);
  const tooLarge = bytes > ZIP_LIMIT_BYTES;
  const title = () => (oneArea ? everything.areas[0].name : `Hachure ${formatDate(Date.now())}`);
  return (
    <Dialog
      title={oneArea ? `Export “${everything.areas[0].name}”` : 'Export everything'}
      onClose={transfer.dismiss}
      actions={
        <Button
          kind="primary"
          label="Share bundle"
          icon="share-outline"
          disabled={tooLarge}
          onPress={() => transfer.exportBundle(selection, title())}
        />
      }
    >
      <Text variant="display" tone="accent">
        {describeCounts(countsOf(selection))}
      </Text>
      <Text tone="softInk">One file of about {formatBytes(bytes)}</Text>
      {tooLarge && (
        <Banner
          kind="danger"
          text="A bundle holds up to 4 GB. Export one area at a time from Downloads, and share flags and trails from their lists."
        />
      )}
      {oneArea && (
        <Row
          role="switch"
          title="Include my own flags and trails"
          subtitle={`${describeCounts({ ...countsOf(keeping(everything, isOwn)), areas: 0 })} in this area`}
          checked={withOwn}
          onPress={() => setWithOwn(!withOwn)}
        />
      )}
    </Dialog>
  );
}
