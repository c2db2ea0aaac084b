import type { IndexSpec } from '../../../infra/opensearch/FollowedIndex';

export const GAMES_INDEX: IndexSpec = {
  table: 'games',
  format: 1,
  columns: ['id', 'revision'],
  rowsPerStep: 100,
  properties: {},
  toDocument: () => null,
};
