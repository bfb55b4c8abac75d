import { strToU8 } from 'fflate';
import { byteSource } from './standIns/disk';

const CHOICES = { typeIds: { flag: 'flag-waypoint', trail: 'trail-hiking' }, conflicts: 'both' };

export const sourceOf = (content) =>
  byteSource(typeof content === 'string' ? strToU8(content) : content);

/** Opens a file in the app, and resolves to the step that the transfer sheet then shows. */
export async function openFile({ transfer }, content) {
  await transfer.open({ name: 'attachment', open: async () => sourceOf(content) });
  return transfer.state.getState();
}

/** Opens a file and confirms. Resolves to its preview, and rejects with the cause of a failure. */
export async function importFile(app, content, choices) {
  const step = await openFile(app, content);
  if (step.kind === 'preview') await app.transfer.confirm(step.preview, { ...CHOICES, ...choices });
  const last = app.transfer.state.getState();
  if (last) throw new Error(last.cause);
  return step.preview;
}

/** The bytes of the file that the app last handed to the share sheet or to mail. */
export const lastSent = ({ services }) => services.files.read(services.exchange.sent.at(-1).path);

export async function exportBundle(app, areaId = null) {
  await app.transfer.planExport(areaId);
  await app.transfer.exportBundle(app.transfer.state.getState().selection, 'Trip');
  return lastSent(app);
}
