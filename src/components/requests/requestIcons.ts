import type { KidRequest } from '../../../domain/requests/request';
import type { IconName } from '../Icon';

export const MONEY_REQUEST_ICON: IconName = 'payments';
export const PASS_ICON: IconName = 'confirmation-number';

export function getRequestIcon({ passTerms }: KidRequest): IconName {
  return passTerms ? PASS_ICON : MONEY_REQUEST_ICON;
}
