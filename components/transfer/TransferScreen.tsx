import { useApp, useLibrary } from '@/components/app/context';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Page, Screen } from '@/components/ui/Screen';
import { Note } from '@/components/ui/Text';
import { formatNumber } from '@/lib/units/format';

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
          <Figures
            figures={[
              { icon: 'albums-outline', label: 'Areas', value: formatNumber(counts.areas) },
              { icon: 'flag-outline', label: 'Flags', value: formatNumber(counts.flags) },
              { icon: 'trail-sign-outline', label: 'Trails', value: formatNumber(counts.trails) },
            ]}
          />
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
