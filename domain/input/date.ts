import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';
import type { Day } from '../calendar/days';
import { createParsedTextSchema, type ParseResult } from './parseResult';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

const MAX_TEXT_LENGTH = 40;
const FORMAT_HINT = 'Write the date as month/day/year, like 3/7/2015';
const DATE_FORMATS = ['YYYY M D', 'M D YYYY', 'MMM D YYYY', 'D MMM YYYY', 'YYYY MMM D'];

/** Reduces "Sat, MARCH 07th, 2015" to ["Mar", "7", "2015"]. */
function tokenizeDate(text: string): string[] {
  const tokens = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1 $2 $3')
    .replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of\b)?/, '$1')
    .match(/\d+|[a-z]+/g);
  return (tokens ?? []).map((token) =>
    /\d/.test(token) ? String(Number(token)) : token.charAt(0).toUpperCase() + token.slice(1, 3),
  );
}

/** Parses a typed date. All-numeric dates are month-first unless they start with the year. */
export function parseDate(text: string): ParseResult<Day> {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, message: 'Enter a date' };
  if (trimmedText.length > MAX_TEXT_LENGTH) return { ok: false, message: FORMAT_HINT };

  const tokens = tokenizeDate(trimmedText);
  if (tokens.length !== 3) return { ok: false, message: FORMAT_HINT };
  if (!tokens.some((token) => /^(?:19|20)\d\d$/.test(token))) {
    return { ok: false, message: 'Check the year. Write all four digits, like 2015' };
  }

  const date = DATE_FORMATS.map((format) => dayjs.utc(tokens.join(' '), format, true)).find(
    (candidate) => candidate.isValid(),
  );
  if (!date) return { ok: false, message: `That date isn't on the calendar. ${FORMAT_HINT}` };
  return { ok: true, value: date.format('YYYY-MM-DD') };
}

/** Accepts any spelling that `parseDate` does, in forms and commands alike. */
export const typedDateSchema = createParsedTextSchema(parseDate);
