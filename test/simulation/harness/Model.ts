import { getLocalDay } from '../../backend/support/referenceCalendar';

/** One family's expected state. Areas add their own fields, and none of them imports a product rule. */
export class Model {
  timeZone = 'America/New_York';
  familyCents = 0;
  kids = [];
  closedAtMs = null;

  constructor(clock, areas) {
    this.clock = clock;
    this.areas = areas;
    for (const area of areas) Object.assign(this, area.createState?.());
  }

  get today() {
    return getLocalDay(this.clock.nowMs, this.timeZone);
  }

  get activeKids() {
    return this.kids.filter((kid) => kid.isActive);
  }

  /** Calls the hook named `hookName` on each area that has one. */
  runHooks(hookName, ...parameters) {
    for (const area of this.areas) area[hookName]?.(this, ...parameters);
  }

  /** A negative `amountCents` moves money back to the family. */
  payKid(kid, amountCents, vaultPercent = 0) {
    const vaultCents = Number((BigInt(amountCents) * BigInt(vaultPercent)) / 100n);
    this.familyCents -= amountCents;
    kid.spendCents += amountCents - vaultCents;
    kid.vaultCents += vaultCents;
  }
}
