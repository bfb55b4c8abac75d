import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app/context';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog, OverAll } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Note } from '@/components/ui/Text';
import type { TransferStep } from '@/lib/transfer/transfer';
import { ExportSummary } from './ExportSummary';
import { ImportPreview } from './ImportPreview';

/** Work that ends sooner than this never flashes a sheet. */
const PATIENCE_MS = 120;

/** Whichever step of an import or export is under way, over any screen. */
export function TransferSheet() {
  const step = useStore(useApp().transfer.state);
  return (
    step && (
      <OverAll>
        <Step step={step} />
      </OverAll>
    )
  );
}

function Step({ step }: { step: NonNullable<TransferStep> }) {
  const { dismiss } = useApp().transfer;
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  switch (step.kind) {
    case 'preview':
      return <ImportPreview fileName={step.fileName} preview={step.preview} />;
    case 'export':
      return <ExportSummary everything={step.selection} oneArea={step.oneArea} />;
    case 'failed':
      return (
        <Dialog
          title={step.title}
          onClose={dismiss}
          actions={<Button label="OK" onPress={dismiss} />}
        >
          <Banner kind="danger" text={step.cause} />
          <Note>Nothing on this phone has changed.</Note>
        </Dialog>
      );
    case 'working':
      return (
        slow && (
          <Dialog
            title={`${step.title}…`}
            onClose={dismiss}
            actions={<Button label="Cancel" onPress={dismiss} />}
          >
            <ProgressBar label={step.title} share={step.share} />
          </Dialog>
        )
      );
  }
}
