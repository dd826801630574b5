import type { Category } from './categories';

const MERCHANT_CODES: readonly (readonly [Category, readonly number[]])[] = [
  ['gambling', [7995, 7800, 7801, 7802, 9406]],
  ['adult', [7273, 5967, 5813, 5921, 5993]],
  ['gaming', [5816, 7993, 7994]],
  ['fast_food', [5814]],
  ['atm', [6010, 6011, 4829, 6050, 6051, 6540]],
  ['food', [5441, 5451, 5462, 5811, 5812]],
  ['groceries', [5300, 5411, 5422, 5499]],
  ['clothes', [5611, 5621, 5631, 5641, 5651, 5655, 5661, 5691, 5699]],
  ['books', [5192, 5942, 5943, 5994]],
  ['entertainment', [4899, 5735, 5815, 5817, 5818, 7832, 7922, 7933, 7941, 7991, 7996, 7998, 7999]],
  ['transport', [4111, 4112, 4121, 4131, 4784, 4789, 5541, 5542, 7523]],
  [
    'shopping',
    [5310, 5311, 5331, 5399, 5732, 5912, 5940, 5941, 5945, 5947, 5970, 5977, 5995, 5999],
  ],
];

/** Maps a merchant category code to a category. Unlisted codes are `other`. */
export function getCategoryForMcc(mcc: string): Category {
  const match = MERCHANT_CODES.find(([, codes]) => codes.includes(Number(mcc)));
  return match?.[0] ?? 'other';
}
