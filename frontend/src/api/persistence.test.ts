import { serializeCache } from './persistence';

function buildQuery(topic, dataUpdatedAt, state = {}) {
  return {
    queryKey: [{ tags: [topic] }],
    state: { data: 'x'.repeat(250_000), dataUpdatedAt, ...state },
  };
}

function serializeQueries(queries) {
  return serializeCache({ timestamp: 0, buster: '', clientState: { mutations: [], queries } });
}

test('a full cache keeps the account and then the newest queries', () => {
  const queries = [
    buildQuery('account', 1),
    buildQuery('appointments', 2),
    buildQuery('appointments', 3),
  ];

  const storedQueries = JSON.parse(serializeQueries(queries)).clientState.queries;

  expect(storedQueries.map((query) => query.state.dataUpdatedAt)).toEqual([1, 3]);
});

test('the token in a failed request is not stored', () => {
  const error = { config: { headers: { Authorization: 'Bearer secret' } } };

  expect(
    serializeQueries([buildQuery('home', 1, { error, fetchFailureReason: error })]),
  ).not.toContain('secret');
});
