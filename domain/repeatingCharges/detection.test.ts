import { detectRecurrences } from './detection';

/** Builds charges from `{ day: amountCents }`. */
function createCharges(amountsByDay, channel = 'online') {
  return Object.entries(amountsByDay).map(([day, amountCents]) => ({
    purchaseId: day,
    day,
    amountCents,
    channel,
  }));
}

function detectOnLastDay(amountsByDay, channel) {
  const charges = createCharges(amountsByDay, channel);
  return detectRecurrences(charges, charges.at(-1).day);
}

test.each([
  [
    'two equal monthly charges',
    { '2027-01-05': 599, '2027-02-05': 599 },
    { dueDay: '2027-03-05', yearlyCents: 7188 },
  ],
  [
    'a price increase',
    { '2027-01-05': 599, '2027-02-06': 599, '2027-03-05': 699 },
    { amountCents: 699, yearlyCents: 8388 },
  ],
  ['a charge on the 31st', { '2026-12-31': 599, '2027-01-31': 599 }, { dueDay: '2027-02-28' }],
  [
    'three weekly charges',
    { '2027-01-05': 199, '2027-01-12': 199, '2027-01-19': 199 },
    { dueDay: '2027-01-26', yearlyCents: 10_348 },
  ],
  [
    'two yearly charges',
    { '2026-01-05': 1999, '2027-01-05': 1999 },
    { dueDay: '2028-01-05', yearlyCents: 1999 },
  ],
  [
    'a subscription among other purchases',
    { '2027-01-05': 599, '2027-01-20': 1999, '2027-02-05': 599, '2027-02-07': 99 },
    { amountCents: 599 },
  ],
])('detects %s', (_description, amountsByDay, expected) => {
  expect(detectOnLastDay(amountsByDay)).toMatchObject([expected]);
});

test.each([
  [
    'weekly visits',
    {
      '2027-01-05': 350,
      '2027-01-12': 350,
      '2027-01-19': 350,
      '2027-01-26': 350,
      '2027-02-02': 350,
    },
    'in_person',
  ],
  ['two monthly visits', { '2027-01-05': 1500, '2027-02-05': 1500 }, 'in_person'],
  [
    'monthly visits at different prices',
    { '2027-01-05': 799, '2027-02-05': 650, '2027-03-05': 650 },
    'in_person',
  ],
  ['two different prices', { '2027-01-05': 1500, '2027-02-05': 1650 }, 'online'],
  [
    'irregular purchases at one price',
    { '2027-01-05': 499, '2027-01-17': 499, '2027-02-05': 499 },
    'online',
  ],
])('ignores %s', (_description, amountsByDay, channel) => {
  expect(detectOnLastDay(amountsByDay, channel)).toEqual([]);
});

test('detects a monthly fee that is paid in person, through a price increase', () => {
  const amountsByDay = {
    '2027-01-05': 900,
    '2027-02-05': 900,
    '2027-03-05': 900,
    '2027-04-05': 950,
  };

  expect(detectOnLastDay(amountsByDay, 'in_person')).toMatchObject([{ amountCents: 950 }]);
});

test('detects two subscriptions at one merchant', () => {
  const amountsByDay = { '2027-01-05': 99, '2027-01-09': 699, '2027-02-05': 99, '2027-02-09': 699 };

  expect(detectOnLastDay(amountsByDay)).toMatchObject([{ amountCents: 99 }, { amountCents: 699 }]);
});

test('a recurrence ends when its charge is more than a week overdue', () => {
  const charges = createCharges({ '2027-01-05': 599, '2027-02-05': 599 });

  expect(detectRecurrences(charges, '2027-03-12')).toHaveLength(1);
  expect(detectRecurrences(charges, '2027-03-13')).toEqual([]);
});
