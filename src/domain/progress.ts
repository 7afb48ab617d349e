import { CONTINENTS, COUNTRIES, type Continent } from './catalogue';
import { codesWithStatus, type Statuses } from './status';

export interface Progress {
  visited: number;
  wish: number;
  total: number;
  /** Of the world, 0 to 100, rounded to one decimal. */
  percent: number;
  continents: { continent: Continent; visited: number; total: number }[];
}

export function measureProgress(statuses: Statuses): Progress {
  const continents = CONTINENTS.map(continent => {
    const members = COUNTRIES.filter(c => c.continent === continent);
    const seen = members.filter(c => statuses.get(c.iso2) === 'visited');
    return { continent, visited: seen.length, total: members.length };
  });
  const visited = continents.reduce((sum, each) => sum + each.visited, 0);
  return {
    visited,
    wish: codesWithStatus(statuses, 'wish').length,
    total: COUNTRIES.length,
    percent: Math.round((visited / COUNTRIES.length) * 1000) / 10,
    continents,
  };
}

/** "0%" and "100%" at the ends, one decimal between them. */
export function formatPercent(percent: number) {
  return `${percent % 100 === 0 ? percent : percent.toFixed(1)}%`;
}
