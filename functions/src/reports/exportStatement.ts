import { getDayInMonth, getMonth } from '../../../domain/calendar/days';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import {
  buildEarlierRollupsQuery,
  buildMonthEntriesQuery,
} from '../../../domain/statements/queries';
import { buildStatement, listBalanceAccounts } from '../../../domain/statements/statement';
import { defineCommandWithResponder } from '../core/command';
import { createFieldError } from '../core/errors';
import { formatStatementsCsv } from './statementCsv';

/** Keeps only letters and digits, because a name may contain a path separator. */
function formatFileNamePart(kid: Kid): string {
  return kid.firstName.replace(/[^\p{L}\p{M}\p{N}]/gu, '').toLowerCase();
}

export const exportStatement = defineCommandWithResponder('exportStatement', {
  roles: ['parent'],
  rateLimit: {
    maxAttemptCount: 120,
    windowMinutes: 60,
    message: 'Too many statements were shared. Try again in an hour',
  },
  isReadOnly: true,
  async respond({ reader }, scope) {
    const { kidId, month } = scope;
    const currentMonth = getMonth(reader.today);
    if (month > currentMonth) throw createFieldError('month', 'That month has not started yet');

    const [earlierRollups, entries, kids] = await Promise.all([
      reader.query(buildEarlierRollupsQuery(scope)),
      reader.query(buildMonthEntriesQuery(scope)),
      reader.query({ collection: kidsCollection }),
    ]);
    const statements = listBalanceAccounts(kidId).map((account) =>
      buildStatement(account, { earlierRollups, entries }),
    );

    const kid = kids.find(({ id }) => id === kidId);
    return {
      fileName: `pennyburrow-${kid ? formatFileNamePart(kid) : 'family'}-${month}.csv`,
      mimeType: 'text/csv',
      text: formatStatementsCsv(statements, {
        openingDay: getDayInMonth(month, 1),
        closingDay: month === currentMonth ? reader.today : getDayInMonth(month, 31),
        kids,
      }),
    };
  },
});
