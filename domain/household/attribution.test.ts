import { attributeEntry } from './attribution';

const ONE_PARENT = { jordan: 'Jordan' };
const TWO_PARENTS = { ...ONE_PARENT, sam: 'Sam' };

function attributeFields(fields, parentNamesById = TWO_PARENTS) {
  return attributeEntry(
    { kidId: 'ava', kind: 'vault_in', ...fields },
    { viewerId: 'jordan', parentNamesById },
  );
}

test.each([
  ['the other parent', { actorId: 'sam' }, TWO_PARENTS, 'By Sam'],
  ['the viewer', { actorId: 'jordan' }, TWO_PARENTS, 'By you'],
  ["a chore's approver", { actorId: 'sam', kind: 'chore' }, TWO_PARENTS, 'Approved by Sam'],
  ['a removed parent', { actorId: 'sam' }, ONE_PARENT, 'By a former parent'],
  ['the only parent', { actorId: 'jordan' }, ONE_PARENT, undefined],
  ['the kid', { actorId: 'ava' }, TWO_PARENTS, undefined],
  ['a job', { actorId: null }, TWO_PARENTS, undefined],
  ['a trigger', { actorId: 'sam', trigger: 'chore_split' }, TWO_PARENTS, undefined],
])(
  'attribution of an entry by %s',
  (_description, fields, parentNamesById, expectedAttribution) => {
    expect(attributeFields(fields, parentNamesById).attribution).toBe(expectedAttribution);
  },
);

test('money sent to a kid names its sender in the title', () => {
  expect(attributeFields({ actorId: 'sam', kind: 'to_kid' })).toEqual({ title: 'Sent by Sam' });
});
