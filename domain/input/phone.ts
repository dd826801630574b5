import { createParsedTextSchema, type ParseResult } from './parseResult';

const US_PHONE_NUMBER = /^(?:\+?1)?([2-9]\d{2}[2-9]\d{6})$/;

function parsePhone(text: string): ParseResult<string> {
  const match = US_PHONE_NUMBER.exec(text.normalize('NFKC').replace(/[\s().\u2010-\u2015-]/g, ''));
  if (!match) return { ok: false, message: 'Enter a US mobile number, like (212) 555-0123' };
  return { ok: true, value: `+1${match[1]}` };
}

/** Normalizes a typed US number to E.164. */
export const phoneSchema = createParsedTextSchema(parsePhone);

/** Formats "+12125550123" as "(212) 555-0123". */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
