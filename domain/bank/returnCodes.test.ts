import { describeReturnCode, isRelinkRequired } from './returnCodes';

test.each([
  ['R01', 'not enough money'],
  ['R02', 'closed'],
  ['R03', 'not found'],
  ['R04', 'not found'],
  ['R07', 'stopped or not authorized'],
  ['R08', 'stopped or not authorized'],
  ['R10', 'stopped or not authorized'],
  ['R99', 'turned the transfer down'],
])('%s reads as "%s"', (returnCode, expected) => {
  expect(describeReturnCode(returnCode)).toContain(expected);
});

test('only R01 and R09 leave the account linked', () => {
  const returnCodes = ['R01', 'R02', 'R09', 'R10', 'R99', undefined];

  expect(returnCodes.filter((code) => !isRelinkRequired(code))).toEqual(['R01', 'R09']);
});
