import { hash } from 'node:crypto';

/** A short URL-safe id made from texts. Clips store these, so the recipe must never change. */
export const digest = (...texts) => hash('sha256', texts.join('\n')).slice(0, 12);
