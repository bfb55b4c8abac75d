import type { FileExchange, IncomingFile, OutgoingFile } from '@/lib/transfer/fileExchange';
import { blobAt, blobSource } from './files';

const incoming = (file: File): IncomingFile => ({
  name: file.name,
  open: async () => blobSource(file),
});

async function download({ path }: OutgoingFile) {
  const blob = await blobAt(path);
  if (!blob) throw new Error('The file is gone');
  const href = URL.createObjectURL(new Blob([blob], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: path.split('/').pop() }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** Picking opens the file chooser, sharing or mailing downloads, and dropping a file opens it. */
export const browserExchange: FileExchange = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = input.oncancel = () =>
        resolve(input.files?.[0] ? incoming(input.files[0]) : null);
      input.click();
    }),

  onIncoming(listener) {
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener(
      'drop',
      (event) => {
        event.preventDefault();
        if (event.dataTransfer?.files[0]) listener(incoming(event.dataTransfer.files[0]));
      },
      { signal },
    );
    return () => listening.abort();
  },

  share: download,
  canMail: async () => true,
  mail: download,
};
