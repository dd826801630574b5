import { inferChoreIcon } from './choreIcons';

test.each([
  ['FEED THE DOG', 'pets'],
  ['Take out recycling', 'recycling'],
  ['Wash the car', 'local-car-wash'],
  ['Vacuum the carpet', 'cleaning-services'],
  ['Tidy your bedroom', 'cleaning-services'],
  ['Get ready on time', 'task-alt'],
])('inferChoreIcon maps "%s" to %s', (title, expectedIcon) => {
  expect(inferChoreIcon(title)).toBe(expectedIcon);
});
