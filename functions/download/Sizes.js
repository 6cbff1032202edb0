export const MEGABYTE = 1024 * 1024;

export const inMegabytes = bytes => `${Number((bytes / MEGABYTE).toPrecision(4))} MB`;
