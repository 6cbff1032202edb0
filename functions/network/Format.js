/** Raised whenever the compiled columns change. The next refresh then rebuilds every edition. */
export const NETWORK_FORMAT = 2;

// Each format has its own pointer, so instances of the previous release keep working during a deploy.
export const POINTER_PATH = `network/format-${NETWORK_FORMAT}`;

export const EDITION_PARTS = ['schedule', 'fares', 'shapes', 'ids'];

/** An edition that resumes after a shorter one is linked once more, under this key. */
export const resumedKey = (editionKey, firstDay) => `${editionKey}_${firstDay}`;

export const partBlobName = (key, part) => `edition-${key.split('_')[0]}-${part}`;
