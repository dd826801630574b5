import { CATEGORY_LABELS } from '../cards/categories';
import { BLOCK_NAMES } from '../cards/declineText';
import type { PassTerms } from '../cards/limits';
import { formatCents, formatCompactCents } from '../money/cents';
import type { KidRequest } from './request';

/** "$5" or "a pass for $40" */
export function describeRequestSubject({ amountCents, passTerms }: KidRequest): string {
  const amount = formatCompactCents(amountCents);
  return passTerms ? `a pass for ${amount}` : amount;
}

/** "One purchase up to $40.00 for games at Steam" */
export function describePassTerms({ ceilingCents, waivedBlocks, merchant }: PassTerms): string {
  const blockNames = waivedBlocks.map((block) => BLOCK_NAMES[block]).join(' and ');
  const purpose = blockNames ? ` for ${blockNames}` : '';
  const location = merchant ? ` at ${merchant}` : '';
  return `One purchase up to ${formatCents(ceilingCents)}${purpose}${location}`;
}

/** Names the restrictions that a pass waives: "Blocked: games" or "Over a limit". */
export function describeWaivedRestrictions(terms: PassTerms): string {
  const names = terms.waivedBlocks.map((block) => BLOCK_NAMES[block]);
  if (terms.merchant && terms.waivesMerchantBlock) names.push(terms.merchant);
  return names.length > 0 ? `Blocked: ${names.join(', ')}` : 'Over a limit';
}

/** What a parent needs in order to answer `request`, on one line. */
export function summarizeRequest({ passTerms, category, note }: KidRequest): string {
  const quotedNote = note && `“${note}”`;
  if (!passTerms) return quotedNote || 'To spend';

  const purpose = quotedNote || passTerms.merchant || CATEGORY_LABELS[category ?? 'other'];
  return `${describeWaivedRestrictions(passTerms)} · ${purpose}`;
}
