import { createPacer } from '@/lib/system/pacer';
import type { Chunks } from './chunks';
import { noContents, type Contents } from './contents';
import { ForeignFileError, UnreadableFileError } from './errors';
import { readLoc } from './geocache';
import { readGpx } from './readGpx';
import { childrenOf } from './xml';
import { xmlSlices } from './xmlSlices';
import { xmlText } from './xmlText';

const XML_LIMIT_BYTES = 64 * 2 ** 20;

interface XmlFile {
  size: number;
  chunks(): Chunks;
}

/**
 * Reads GPX and LOC files into one whole. Files of other kinds among them are passed over, so
 * long as one is not. `onProgress` is told the share read so far, and may throw to cancel.
 */
export async function readFiles(files: readonly XmlFile[], onProgress: (share: number) => void) {
  const contents = noContents();
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
  const pace = createPacer();
  const foreign: unknown[] = [];
  let readBytes = 0;
  let xmlBytes = 0;

  async function* counted(file: XmlFile) {
    for await (const chunk of file.chunks()) {
      onProgress((readBytes += chunk.length) / totalBytes);
      if (xmlBytes + file.size > XML_LIMIT_BYTES) {
        // A large photo in a zip is passed over by its first bytes, and never gets past here.
        yield chunk.subarray(0, 1000);
        throw new UnreadableFileError('It is over the limit of 64 MB of XML.');
      }
      yield chunk;
    }
  }

  for (const file of files) {
    try {
      for await (const { root, continued } of xmlSlices(xmlText(counted(file)))) {
        if (root.gpx) readGpx(childrenOf(root, 'gpx'), continued, contents);
        else readLoc(childrenOf(root, 'loc'), contents);
        await pace();
      }
      xmlBytes += file.size;
    } catch (error) {
      if (!(error instanceof ForeignFileError)) throw error;
      foreign.push(error);
    }
    await pace();
  }
  if (foreign.length === files.length) throw foreign[0] ?? new ForeignFileError();
  return withoutEmptyTrails(contents);
}

function withoutEmptyTrails(contents: Contents): Contents {
  const trails = contents.trails.filter(({ track }) => track.points.length > 0);
  for (const { track } of trails) {
    track.segmentStarts = track.segmentStarts.filter((start) => start < track.points.length);
  }
  return { ...contents, trails };
}
