import { Stack } from 'expo-router';
import { Notices } from '@/components/app/Notices';
import { Root } from '@/components/app/Root';
import { DownloadOutcomes } from '@/components/areas/DownloadProgress';
import { TransferSheet } from '@/components/transfer/TransferSheet';
import { DialogHost } from '@/components/ui/Dialog';

export { RecoveryPage as ErrorBoundary } from '@/components/app/RecoveryPage';

export default function RootLayout() {
  return (
    <Root>
      <DialogHost>
        <Stack screenOptions={{ headerShown: false }} />
      </DialogHost>
      <TransferSheet />
      <DownloadOutcomes />
      <Notices />
    </Root>
  );
}
