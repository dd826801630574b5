import type { ReactElement } from 'react';
import type { Recap } from '../../../domain/recap/recap';
import { calculateFamilyTotals, formatWeek, listFigures } from '../../../domain/recap/recapText';
import { BalanceCard } from '../BalanceCard';
import { BalanceBadge, BalanceTile } from '../BalanceCardParts';
import { KidRecapPanel } from './KidRecapPanel';

export function RecapDetails({ recap }: { recap: Recap }): ReactElement {
  const [income, saved, spent] = listFigures(calculateFamilyTotals(recap));
  return (
    <>
      <BalanceCard
        label="Kids received"
        amount={income.amount}
        badge={<BalanceBadge text={formatWeek(recap.weekStart)} />}
      >
        <BalanceTile label={saved.label} value={saved.amount} />
        <BalanceTile label={spent.label} value={spent.amount} />
      </BalanceCard>
      {recap.kids.map((kid) => (
        <KidRecapPanel key={kid.kidId} kid={kid} />
      ))}
    </>
  );
}
