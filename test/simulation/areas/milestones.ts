import fc from 'fast-check';
import { indexArbitrary, pickKid } from '../harness/choices';

/** Milestones move no money, but their refreshes are commits that race with those that do. */
export const milestonesArea = {
  jobs: { closeMilestoneWeek: { listDue: () => [] } },
  operations: {
    setMilestonesEnabled: {
      weight: 1,
      choices: { kidIndex: indexArbitrary, enabled: fc.constantFrom(true, true, false) },
      plan(world, { kidIndex, enabled }) {
        const kid = pickKid(world.model, kidIndex);
        return world.createCommandAction(
          'setMilestonesEnabled',
          { kidId: kid.id, enabled },
          { isAllowed: () => kid.isActive },
        );
      },
    },
  },
  invariants: {
    'milestones count each paid chore once': async ({ family }, ledger) => {
      const countPaidChores = (kidId) =>
        ledger.filter((entry) => entry.kind === 'chore' && entry.kidId === kidId).length;
      const documents = await family.listDocuments('milestoneProgress');
      return documents.filter(
        ({ kidId, nextRunAt, approvedChoreCount }) =>
          nextRunAt !== null && approvedChoreCount !== countPaidChores(kidId),
      );
    },
  },
};
