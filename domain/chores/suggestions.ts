import { addDays, calculateAge, type Day } from '../calendar/days';
import type { Kid } from '../family/kid';
import type { ChoreFields } from './commands';

interface ChoreTemplate extends Omit<ChoreFields, 'dueDate'> {
  minAge: number;
  maxAge: number;
}

// Ordered by `minAge`, descending, so that a kid's first suggestions are the closest to their age.
// prettier-ignore
const TEMPLATES: readonly ChoreTemplate[] = [
  { title: 'Mow the lawn', rewardCents: 1000, repeat: 'weekly', minAge: 14, maxAge: Infinity },
  { title: 'Cook dinner', rewardCents: 500, repeat: 'weekly', minAge: 13, maxAge: Infinity },
  { title: 'Do your laundry', rewardCents: 300, repeat: 'weekly', minAge: 12, maxAge: Infinity },
  { title: 'Clean the bathroom', rewardCents: 400, repeat: 'weekly', minAge: 12, maxAge: Infinity },
  { title: 'Wash the car', rewardCents: 500, repeat: 'none', minAge: 11, maxAge: Infinity },
  { title: 'Take out the trash', rewardCents: 100, repeat: 'weekly', minAge: 9, maxAge: Infinity },
  { title: 'Vacuum a room', rewardCents: 200, repeat: 'weekly', minAge: 9, maxAge: Infinity },
  { title: 'Empty the dishwasher', rewardCents: 75, repeat: 'daily', minAge: 8, maxAge: Infinity },
  { title: 'Make your bed', rewardCents: 25, repeat: 'daily', minAge: 6, maxAge: 11 },
  { title: 'Put toys away', rewardCents: 25, repeat: 'daily', minAge: 6, maxAge: 8 },
  { title: 'Set the table', rewardCents: 50, repeat: 'daily', minAge: 6, maxAge: 11 },
  { title: 'Water the plants', rewardCents: 100, repeat: 'weekly', minAge: 6, maxAge: Infinity },
  { title: 'Feed the pet', rewardCents: 50, repeat: 'daily', minAge: 6, maxAge: Infinity },
  { title: 'Tidy your room', rewardCents: 200, repeat: 'weekly', minAge: 6, maxAge: Infinity },
];

// The due date that lets a weekly chore's first seven-day period start today.
const DAYS_UNTIL_DUE = 6;

/** Lists the chores that suit the age of every one of `kids`, except `assignedTitles`. */
export function listChoreSuggestions(
  kids: readonly Pick<Kid, 'dob'>[],
  today: Day,
  assignedTitles: readonly string[] = [],
): ChoreFields[] {
  const ages = kids.map((kid) => calculateAge(kid.dob, today));
  const excludedTitles = new Set(assignedTitles.map((title) => title.toLowerCase()));
  return TEMPLATES.filter(({ title }) => !excludedTitles.has(title.toLowerCase()))
    .filter(({ minAge, maxAge }) => ages.every((age) => age >= minAge && age <= maxAge))
    .map(({ title, rewardCents, repeat }) => ({
      title,
      rewardCents,
      repeat,
      dueDate: repeat === 'daily' ? today : addDays(today, DAYS_UNTIL_DUE),
    }));
}
