import { calculateAge, type Day } from '../calendar/days';
import { parseDate } from '../input/date';
import { type AvatarColor, avatarColorSchema, type Kid, TEEN_AGE } from './kid';

/** Returns the first color that none of `siblings` has. */
export function suggestAvatarColor(siblings: readonly Pick<Kid, 'avatarColor'>[]): AvatarColor {
  const usedColors = siblings.map(({ avatarColor }) => avatarColor);
  return avatarColorSchema.options.find((color) => !usedColors.includes(color)) ?? 'pink';
}

/** False until `dobText` parses as a date. */
export function isConsentRequired(dobText: string, today: Day): boolean {
  const dob = parseDate(dobText);
  return dob.ok && calculateAge(dob.value, today) < TEEN_AGE;
}
