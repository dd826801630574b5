import { getCategoryForMcc } from './merchantCodes';

test.each([
  ['gambling', ['7995', '7800', '7801', '7802', '9406']],
  ['adult', ['7273', '5967', '5813', '5921', '5993']],
  ['gaming', ['5816', '7993', '7994']],
  ['fast_food', ['5814']],
  ['atm', ['6010', '6011', '4829', '6050', '6051', '6540']],
  ['groceries', ['5411']],
  ['other', ['0000', '', 'n/a']],
])('%s covers %j', (category, codes) => {
  expect(codes.map(getCategoryForMcc)).toEqual(codes.map(() => category));
});
