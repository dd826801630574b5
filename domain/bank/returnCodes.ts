const INSUFFICIENT_FUNDS_CODES = ['R01', 'R09'];

const RETURN_REASONS = [
  { codes: INSUFFICIENT_FUNDS_CODES, reason: 'There was not enough money in the bank account' },
  { codes: ['R02'], reason: 'The bank account is closed' },
  { codes: ['R03', 'R04'], reason: 'The bank account was not found' },
  { codes: ['R07', 'R08', 'R10'], reason: 'The transfer was stopped or not authorized' },
];

/** Translates a NACHA `returnCode` into user-facing text. */
export function describeReturnCode(returnCode: string = ''): string {
  const match = RETURN_REASONS.find(({ codes }) => codes.includes(returnCode));
  return match?.reason ?? 'The bank turned the transfer down';
}

export function isRelinkRequired(returnCode: string = ''): boolean {
  return !INSUFFICIENT_FUNDS_CODES.includes(returnCode);
}
