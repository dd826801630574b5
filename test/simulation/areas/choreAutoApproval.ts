import fc from 'fast-check';
import { indexArbitrary, pickKid } from '../harness/choices';
import { payChore } from './choreModel';

const HOUR_MS = 3_600_000;
const CLOCK_TOLERANCE_MS = 10_000;

function scheduleApproval(model, chore) {
  const { autoApproval } = chore.kid;
  const isEligible =
    autoApproval && chore.rewardCents <= autoApproval.maxRewardCents && !chore.wasRejected;
  chore.autoApproveAtMs = isEligible
    ? model.clock.nowMs + autoApproval.delayHours * HOUR_MS
    : Infinity;
  chore.deferralDay = null;
}

function listSubmittedChores(model) {
  return model.chores
    .filter(({ status }) => status === 'submitted')
    .sort((first, second) => first.submissionIndex - second.submissionIndex);
}

/** The product's deadline is a few clock readings before the model's, so no job may run between them. */
function skipToImminentDeadlines(model) {
  const { clock } = model;
  for (const { autoApproveAtMs } of listSubmittedChores(model)) {
    if (autoApproveAtMs - clock.nowMs < CLOCK_TOLERANCE_MS)
      clock.nowMs = Math.max(clock.nowMs, autoApproveAtMs);
  }
}

function listDueChores(model) {
  skipToImminentDeadlines(model);
  return listSubmittedChores(model).filter(({ deferralDay, autoApproveAtMs }) =>
    deferralDay ? deferralDay < model.today : autoApproveAtMs <= model.clock.nowMs,
  );
}

function payOrDeferChores(model, chores) {
  for (const chore of chores) {
    if (chore.rewardCents <= model.familyCents) payChore(model, chore);
    else chore.deferralDay = model.today;
  }
}

export const choreAutoApprovalArea = {
  createState: () => ({ submissionCount: 0 }),
  createKidState: () => ({ autoApproval: null }),
  onChoreSubmitted(model, chore) {
    chore.submissionIndex = model.submissionCount;
    model.submissionCount += 1;
    scheduleApproval(model, chore);
  },
  onLoadSettled(model) {
    const deferredChores = listSubmittedChores(model).filter((chore) => chore.deferralDay);
    payOrDeferChores(model, deferredChores);
  },
  jobs: {
    autoApproveChores: {
      listDue: listDueChores,
      process: (model) => payOrDeferChores(model, listDueChores(model)),
    },
  },
  operations: {
    setAutoApproval: {
      weight: 4,
      choices: {
        kidIndex: indexArbitrary,
        autoApproval: fc.option(
          fc.record({
            delayHours: fc.constantFrom(1, 24, 72),
            maxRewardCents: fc.integer({ min: 25, max: 4000 }),
          }),
        ),
      },
      plan(world, { kidIndex, autoApproval }) {
        const { model } = world;
        const kid = pickKid(model, kidIndex);
        return world.createCommandAction(
          'setAutoApproval',
          { kidId: kid.id, autoApproval },
          {
            isAllowed: () => kid.isActive,
            apply() {
              kid.autoApproval = autoApproval;
              for (const chore of listSubmittedChores(model)) {
                if (chore.kid === kid) scheduleApproval(model, chore);
              }
            },
          },
        );
      },
    },
  },
};
