const { compare } = new Intl.Collator('ja', { numeric: true });

/** Puts 2 before 10, and a missing name last. */
export const compareNames = (a, b) => !a - !b || compare(a, b);
