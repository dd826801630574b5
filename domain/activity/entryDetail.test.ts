import { getActorName, getEntryStatus } from './entryDetail';

test.each([
  ['chore', null, 'completed'],
  ['decline', null, 'declined'],
  ['purchase', { status: 'pending' }, 'pending'],
  ['purchase', { status: 'expired' }, 'canceled'],
  ['withdrawal', { status: 'pending' }, 'pending'],
  ['load', { status: 'settled' }, 'completed'],
  ['load', { status: 'returned' }, 'returned'],
  ['load_return', { status: 'returned' }, 'completed'],
])('a %s entry whose source is %j is %s', (kind, source, expectedStatus) => {
  expect(getEntryStatus({ kind }, source)).toBe(expectedStatus);
});

test.each([
  [null, 'jordan', null, 'Automatic'],
  ['jordan', 'jordan', null, 'You'],
  ['ava', 'jordan', null, 'Ava'],
  ['sam', 'jordan', { legalName: 'Sam Rivera' }, 'Sam Rivera'],
  ['sam', 'ava', null, 'Sam'],
  ['jordan', 'ava', null, 'A parent'],
])('actor %s, viewer %s and parent %j give "%s"', (actorId, viewerId, parent, expectedName) => {
  const kid = { id: 'ava', firstName: 'Ava', parentNamesById: { sam: 'Sam' } };

  expect(getActorName({ actorId }, { viewerId, kid, parent })).toBe(expectedName);
});
