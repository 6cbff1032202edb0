/** Raised whenever the compiled columns change. The next refresh then recompiles every feed. */
export const NETWORK_FORMAT = 2;

// Each format has its own pointer, so instances of the previous release keep working during a deploy.
export const POINTER_PATH = `network/format-${NETWORK_FORMAT}`;

export const EDITION_PARTS = ['schedule', 'fares', 'shapes', 'ids'];
export const partBlobName = (editionKey, part) => `edition-${editionKey}-${part}`;
