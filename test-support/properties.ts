import fc from 'fast-check';

/** fast-check with a fixed seed, so that a failure repeats. */
export const holds = (property, numRuns = 200) =>
  fc.assert(property, { seed: 199, numRuns });

export const anyDate = (first = '1900-01-01', last = '2026-03-15') =>
  fc
    .date({ min: new Date(first), max: new Date(last), noInvalidDate: true })
    .map(date => date.toISOString().slice(0, 10));
