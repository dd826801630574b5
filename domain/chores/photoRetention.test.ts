import { createPhotoFileName, isPhotoRetained, listPruningCandidates } from './photoRetention';

const TODAY = '2027-03-31';
const OLD_FILE_NAME = createPhotoFileName('2027-02-28', 'id');

test('only a photo captured over 30 days ago is a pruning candidate', () => {
  const fileNames = [OLD_FILE_NAME, createPhotoFileName('2027-03-01', 'id')];

  expect(listPruningCandidates(fileNames, TODAY)).toEqual([OLD_FILE_NAME]);
});

test.each([
  ['submitted', '2027-02-28', true],
  ['approved', '2027-03-20', true],
  ['approved', '2027-02-28', false],
  ['expired', '2027-02-28', false],
])('the photo of a chore %s on %s is retained: %s', (status, day, expected) => {
  const chore = { photoUrl: OLD_FILE_NAME, status, updatedAt: `${day}T17:00:00.000Z` };

  expect(isPhotoRetained(OLD_FILE_NAME, [chore], TODAY)).toBe(expected);
});

test('a photo that no chore refers to is not retained', () => {
  expect(isPhotoRetained(OLD_FILE_NAME, [], TODAY)).toBe(false);
});
