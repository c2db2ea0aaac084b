import { unzipSync } from 'fflate';
import { UserError } from '#server/infra/errors';
import { decodeText, MAX_FILE_BYTES } from '#server/infra/text/textFile';

const TIMEOUT_MS = 120_000;

/** The text of one country's postcode file. */
export async function downloadPostcodes(baseUrl: string, country: string): Promise<string> {
  const url = `${baseUrl}/${country}.zip`;
  const name = `${country}.txt`;
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (response.status === 404) throw new UserError(`GeoNames has no postcodes for ${country}`);
    if (!response.ok) throw new Error(`it answered ${response.status}`);
    const files = unzipSync(new Uint8Array(await response.arrayBuffer()), {
      filter: file => file.name === name && file.originalSize <= MAX_FILE_BYTES,
    });
    if (!files[name]) throw new Error(`it holds no usable ${name}`);
    return decodeText(files[name]);
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw new UserError(
      `Could not use ${url}: ${(error as Error).message}. Download and unzip it yourself, then run: import places ${name}`,
    );
  }
}
