import { stringify } from 'csv-stringify/sync';
import { formatEntryDescription } from '../../../domain/activity/entryText';
import type { Day } from '../../../domain/calendar/days';
import { CATEGORY_LABELS } from '../../../domain/cards/categories';
import type { Kid } from '../../../domain/family/kid';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { ACCOUNT_LABELS, type Statement } from '../../../domain/statements/statement';

interface CsvRow {
  day: Day;
  account: string;
  kidName?: string;
  description: string;
  category?: string;
  amountCents?: Cents;
  balanceCents: Cents;
}

const COLUMN_HEADERS: Record<keyof CsvRow, string> = {
  day: 'Date',
  account: 'Account',
  kidName: 'Kid',
  description: 'Description',
  category: 'Category',
  amountCents: 'Amount',
  balanceCents: 'Balance',
};

interface CsvContext {
  openingDay: Day;
  closingDay: Day;
  kids: readonly Kid[];
}

/** Formats -123450 as "-1234.50", which a spreadsheet reads as a number. */
function formatDecimal(cents: Cents): string {
  const unsignedAmount = formatCents(Math.abs(cents)).replace(/[$,]/g, '');
  return cents < 0 ? `-${unsignedAmount}` : unsignedAmount;
}

function listRows(statement: Statement, { openingDay, closingDay, kids }: CsvContext): CsvRow[] {
  const { openingCents, closingCents, lines } = statement;
  const account = ACCOUNT_LABELS[statement.account];
  return [
    { day: openingDay, account, description: 'Opening balance', balanceCents: openingCents },
    ...lines.map(({ entry, amountCents, balanceCents }) => ({
      day: entry.day,
      account,
      kidName: kids.find((kid) => kid.id === entry.kidId)?.firstName,
      description: formatEntryDescription(entry),
      category: entry.category && CATEGORY_LABELS[entry.category],
      amountCents,
      balanceCents,
    })),
    { day: closingDay, account, description: 'Closing balance', balanceCents: closingCents },
  ];
}

export function formatStatementsCsv(statements: readonly Statement[], context: CsvContext): string {
  const rows = statements.flatMap((statement) => listRows(statement, context));
  return stringify(rows, {
    columns: COLUMN_HEADERS,
    header: true,
    // Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark.
    bom: true,
    // Applies to strings only, so a negative amount keeps its minus sign.
    escape_formulas: true,
    // Quoting keeps a semicolon or a tab in one cell for importers that also split on those.
    quoted_string: true,
    cast: { number: formatDecimal },
  });
}
