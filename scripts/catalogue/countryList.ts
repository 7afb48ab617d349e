import { readFileSync } from 'node:fs';
import path from 'node:path';
import { csvParse } from 'd3-dsv';
import { projectRoot } from '../generated';

/** The 199, in the order of their codes. */
export const countryList = csvParse<'iso2' | 'name' | 'continent'>(
  readFileSync(path.join(projectRoot, 'data/countries.csv'), 'utf8'),
);
