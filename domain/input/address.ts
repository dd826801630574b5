import { z } from 'zod';
import { createParsedTextSchema, type ParseResult } from './parseResult';
import { createOptionalTextSchema, createTextSchema } from './text';

// prettier-ignore
const STATE_NAMES_BY_CODE: Record<string, string> = {
  AL: 'Alabama', AK: 'Alaska', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado',
  CT: 'Connecticut', DE: 'Delaware', DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia',
  HI: 'Hawaii', ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas',
  KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine', MD: 'Maryland', MA: 'Massachusetts',
  MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi', MO: 'Missouri', MT: 'Montana',
  NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey', NM: 'New Mexico',
  NY: 'New York', NC: 'North Carolina', ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma',
  OR: 'Oregon', PA: 'Pennsylvania', RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota',
  TN: 'Tennessee', TX: 'Texas', UT: 'Utah', VT: 'Vermont', VA: 'Virginia', WA: 'Washington',
  WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming', AS: 'American Samoa', GU: 'Guam',
  MP: 'Northern Mariana Islands', PR: 'Puerto Rico', VI: 'Virgin Islands',
  AA: 'Armed Forces Americas', AE: 'Armed Forces Europe', AP: 'Armed Forces Pacific',
};

function normalizeStateText(text: string): string {
  return text.replace(/[\s.]/g, '').toUpperCase();
}

function parseState(text: string): ParseResult<string> {
  const stateText = normalizeStateText(text);
  const match = Object.entries(STATE_NAMES_BY_CODE).find(
    ([code, name]) => code === stateText || normalizeStateText(name) === stateText,
  );
  if (!match) return { ok: false, message: 'Enter a US state, like NY' };
  return { ok: true, value: match[0] };
}

function parseZip(text: string): ParseResult<string> {
  const digits = text.normalize('NFKC').replace(/[\s\u2010-\u2015-]/g, '');
  if (!/^\d{5}(\d{4})?$/.test(digits)) return { ok: false, message: 'Enter a 5-digit ZIP code' };
  return { ok: true, value: digits.replace(/^(\d{5})(\d{4})$/, '$1-$2') };
}

export const addressSchema = z.object(
  {
    line1: createTextSchema(100, 'Enter the street address'),
    line2: createOptionalTextSchema(100).optional(),
    city: createTextSchema(60, 'Enter the city'),
    state: createParsedTextSchema(parseState),
    zip: createParsedTextSchema(parseZip),
  },
  'Enter the address',
);
export type Address = z.infer<typeof addressSchema>;

export const EMPTY_ADDRESS: Address = { line1: '', line2: '', city: '', state: '', zip: '' };

export function formatAddress({ line1, line2, city, state, zip }: Address): string {
  return [line1, line2, city, `${state} ${zip}`].filter(Boolean).join(', ');
}
