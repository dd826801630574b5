import { FieldValue } from 'firebase-admin/firestore';
import { getMonth } from '../../../domain/calendar/days';
import {
  getRollupId,
  type Rollup,
  type RollupCounters,
  type RollupIncrement,
} from '../../../domain/ledger/rollup';

type RollupMerge = Omit<Rollup, 'countersByDay'> & {
  countersByDay: Record<string, Record<string, FieldValue>>;
};

function toFieldIncrements(counters: RollupCounters): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(counters).map(([counter, amount]) => [counter, FieldValue.increment(amount)]),
  );
}

/** Sums one commit's rollup increments, so each rollup gets one write and needs no read. */
export class RollupBuffer {
  private readonly deltasById = new Map<string, Rollup>();

  add({ kidId, day, counter, amount }: RollupIncrement): void {
    const month = getMonth(day);
    const id = getRollupId(kidId, month);
    const delta = this.deltasById.get(id) ?? { id, kidId, month, countersByDay: {} };
    const counters = (delta.countersByDay[day] ??= {});
    counters[counter] = (counters[counter] ?? 0) + amount;
    this.deltasById.set(id, delta);
  }

  listMerges(): RollupMerge[] {
    return [...this.deltasById.values()].map((delta) => ({
      ...delta,
      countersByDay: Object.fromEntries(
        Object.entries(delta.countersByDay).map(([day, counters]) => [
          day,
          toFieldIncrements(counters),
        ]),
      ),
    }));
  }
}
