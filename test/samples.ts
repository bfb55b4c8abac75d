import { join } from 'node:path';

/** Tests on other people's data run only when SAMPLES_DIR names the folder that holds it. */
export const hasSamples = Boolean(process.env.SAMPLES_DIR);

export const samplePath = (...parts) => join(process.env.SAMPLES_DIR ?? '', ...parts);
