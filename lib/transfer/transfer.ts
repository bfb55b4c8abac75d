import { createStore } from 'zustand/vanilla';
import type { Bbox } from '@/lib/geo/bbox';
import { isTrail, type Listed } from '@/lib/items/listing';
import { ensureRoom, type ByteSource } from '@/lib/storage/fileStore';
import { stopIfCanceled } from '@/lib/system/attempts';
import { causeOf } from '@/lib/system/notices';
import { createQueue } from '@/lib/system/queue';
import { counted } from '@/lib/units/format';
import type { IncomingFile, OutgoingFile } from './fileExchange';
import type { BundleContext } from './importBundle';
import { OUTGOING_FOLDER, writeGpx, writeOutgoing } from './outgoing';
import type { Choices, Preview, Progress } from './preview';
import { previewFile } from './previewFile';
import { estimatedBytes, select, type Selection } from './selection';
import { writeBundle } from './writeBundle';

/** The app that was handed a file may read it long after the share sheet has closed. */
const OUTGOING_LIFE_MS = 30 * 60_000;

export type TransferStep =
  | { kind: 'working'; title: string; share: number }
  | { kind: 'preview'; fileName: string; preview: Preview }
  | { kind: 'export'; selection: Selection; oneArea: boolean }
  | { kind: 'failed'; title: string; cause: string }
  | null;

/** Files coming in and going out, one at a time. Its state is what the transfer sheet shows. */
export function createTransfer(context: BundleContext) {
  const { files, exchange } = context.services;
  const state = createStore<TransferStep>(() => null);
  const inTurn = createQueue();
  let current = new AbortController();
  let previewed: ByteSource | null = null;
  let tidying: ReturnType<typeof setTimeout> | undefined;

  /** Ends whatever was going on, runs `work`, and shows the step that it leads to. */
  function run(
    title: string,
    failure: string,
    work: (progress: Progress) => Promise<TransferStep>,
  ) {
    current.abort();
    const { signal } = (current = new AbortController());
    const show = (step: TransferStep) => signal.aborted || state.setState(step, true);
    let shown = 0;
    function progress(share: number) {
      stopIfCanceled(signal);
      if (share - shown >= 0.01) show({ kind: 'working', title, share: (shown = share) });
    }

    show({ kind: 'working', title, share: 0 });
    return inTurn(async () => {
      const next = await work(progress).catch((error): TransferStep => ({
        kind: 'failed',
        title: failure,
        cause: causeOf(error),
      }));
      if (next?.kind !== 'preview') await release();
      show(next);
    });
  }

  async function release() {
    const source = previewed;
    previewed = null;
    await source?.close().catch(() => undefined);
  }

  async function handOver(
    writing: () => Promise<OutgoingFile>,
    send: (file: OutgoingFile) => Promise<void>,
  ) {
    clearTimeout(tidying);
    const file = await writing();
    tidying = setTimeout(
      () => files.remove(OUTGOING_FOLDER).catch(() => undefined),
      OUTGOING_LIFE_MS,
    );
    // Not awaited: a share sheet can stay open, or never report that it has closed.
    void context.notices.attempt("Couldn't share the file", send(file));
    return null;
  }

  const open = (file: IncomingFile) =>
    run('Reading the file', "Couldn't read file", async (progress) => {
      await release();
      previewed = await file.open();
      return {
        kind: 'preview',
        fileName: file.name,
        preview: await previewFile(context, previewed, progress),
      };
    });

  exchange.onIncoming((file) => void open(file));

  return {
    state,
    open,

    async pickFile() {
      const file = await exchange
        .pick()
        .catch((error) => context.notices.fail("Couldn't open the file picker", error));
      if (file) await open(file);
    },

    /** Resolves to where the new things are, or to null if nothing was imported. */
    async confirm(preview: Preview, choices: Choices) {
      let places = null as Bbox[] | null;
      await run('Importing', 'Nothing was imported', async (progress) => {
        places = await preview.apply(choices, progress);
        return null;
      });
      return places;
    },

    /** Cancels or closes the present step. */
    dismiss() {
      current.abort();
      state.setState(null, true);
      return inTurn(release);
    },

    /** Shows what a bundle of one area, or of everything, would hold. */
    planExport: (areaId: string | null) =>
      run('Adding it up', "Couldn't export", async () => ({
        kind: 'export',
        selection: await select(context.library, areaId),
        oneArea: areaId !== null,
      })),

    exportBundle: (selection: Selection, title: string) =>
      run('Making the bundle', "Couldn't export", (progress) =>
        handOver(
          () =>
            writeOutgoing(files, title, 'bundle', async (sink) => {
              await ensureRoom(files, estimatedBytes(selection));
              await writeBundle(context, selection, sink, progress);
            }),
          exchange.share,
        ),
      ),

    /** Sends flags or trails as one GPX file. With no mail account, mail falls back to sharing. */
    send(items: readonly Listed[], by: 'share' | 'mail') {
      const title =
        items.length === 1
          ? items[0].name
          : `Hachure ${counted(items.length, isTrail(items[0]) ? 'trail' : 'flag')}`;
      const message = {
        subject: title.replace(/\s+/g, ' '),
        body: 'Open the attached GPX file in Hachure or any map app.',
      };
      return run('Making the file', "Couldn't share", (progress) =>
        handOver(
          () =>
            writeOutgoing(files, title, 'gpx', (sink) => writeGpx(context, items, sink, progress)),
          async (file) =>
            by === 'mail' && (await exchange.canMail())
              ? exchange.mail(file, message)
              : exchange.share(file),
        ),
      );
    },
  };
}
