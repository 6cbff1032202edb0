import { readFile } from 'node:fs/promises';

import { download } from '../functions/download/Download.js';

export const isUrl = source => /^https?:\/\//.test(source);

/** The bytes of a file or a URL. */
export const readSource = async (source, limits) =>
    isUrl(source) ? (await download(source, limits)).bytes : readFile(source);
