import { useApp, useLibrary } from '@/components/app/context';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page, Screen } from '@/components/ui/Screen';
import { Note, Text } from '@/components/ui/Text';
import { describeCounts } from '@/lib/transfer/preview';

export function TransferScreen() {
  const { transfer } = useApp();
  const counts = {
    areas: useLibrary('areas').size,
    flags: useLibrary('flags').size,
    trails: useLibrary('trails').size,
  };
  const isEmpty = counts.areas + counts.flags + counts.trails === 0;
  return (
    <Screen title="Transfer">
      <Page>
        <Card title="To another phone">
          <Text variant="title">
            {isEmpty
              ? 'Nothing to send yet'
              : `On this phone: ${describeCounts(counts).replaceAll(', ', ' · ')}`}
          </Text>
          <Note>
            A bundle is one file with all your maps, flags and trails. Send it by AirDrop, Quick
            Share or a cable, and the other phone has them without downloading.
          </Note>
          <Button
            kind="primary"
            label="Export bundle"
            icon="share-outline"
            disabled={isEmpty}
            onPress={() => transfer.planExport(null)}
          />
        </Card>
        <Card title="Onto this phone">
          <Note>
            Open a bundle, a GPX or LOC file, or a zipped pocket query. You see what it holds before
            anything is added.
          </Note>
          <Button
            label="Open a file"
            icon="folder-open-outline"
            onPress={() => void transfer.pickFile()}
          />
        </Card>
      </Page>
    </Screen>
  );
}
