import type { Role } from '../auth/session';
import { calculateAge, type Day } from '../calendar/days';
import { type Kid, TEEN_AGE } from '../family/kid';

/** A kid under `TEEN_AGE` can reveal a card number only with a parent's PIN. */
export function requiresParentPin(role: Role, kid: Kid, today: Day): boolean {
  return role === 'kid' && calculateAge(kid.dob, today) < TEEN_AGE;
}
