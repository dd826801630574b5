/*
 * An area is one feature's part of the simulation. All of its fields are optional.
 *
 *   createState(), createKidState()   fields to add to the model, and to each kid in it
 *   operations                        by name; see below
 *   jobs                              by the product's job name: { listDue(model), process(model, item) },
 *                                     or `afterRun(world)` to read what the product decided
 *   invariants                        by name: (world, ledger) => violations; see `checkInvariants`
 *   listOutcomes(model)               names to count in the run's totals, once the scenario has ended
 *   on<Event>(model, ...)             hooks that other areas call through `model.runHooks`
 *
 * An operation covers the command of the same name, if there is one.
 *
 *   commandNames                      the commands that it covers instead
 *   weight                            relative frequency; 0 for one that only scenario.ts schedules
 *   choices                           fast-check arbitraries for its arguments
 *   plan(world, choices)              returns one action, which may race with others, or null
 *   *planSequence(world, choices)     instead of `plan`: yields actions that run one at a time
 *   continuesAfterClosing             also runs on a closed family
 *
 * An action is one request to the back end. The harness adds the duplicates, faults and retries.
 *
 *   execute(runtime)                  calls the real handler
 *   isAllowed()                       whether the model accepts it; null when either outcome is valid
 *   apply(result)                     changes the model
 *   mayRejectAfterCommit              its response can be an error although it took effect
 *   isResultDeleted(result)           whether a replay may answer not-found
 *   isLeased                          a concurrent duplicate would return before the work is done
 *   hasNoRefId                        a repeat is a new request, so it is never duplicated or replayed
 *   isReadOnly                        it must commit nothing, and is never duplicated or replayed
 *   isFollowedAtOnce                  the sequence's next action runs before the clock advances
 *   consumesCode                      it is never duplicated, and its retry after a fault may be rejected
 *
 * `isAllowed` and `apply` run in commit order, after other actions may have changed the model, so
 * they must read it again instead of using values from `plan`.
 */
import { allowanceArea } from './allowance';
import { authorizationsArea } from './authorizations';
import { awayDaysArea } from './awayDays';
import { backgroundArea } from './background';
import { bankAccountsArea } from './bankAccounts';
import { cardsArea } from './cards';
import { choreAutoApprovalArea } from './choreAutoApproval';
import { choreClaimsArea } from './choreClaims';
import { choreConditionArea } from './choreCondition';
import { choreReviewArea } from './choreReview';
import { choreSeriesArea } from './choreSeries';
import { coParentArea } from './coParent';
import { credentialsArea } from './credentials';
import { declinesArea } from './declines';
import { devicesArea } from './devices';
import { familyArea } from './family';
import { fundingArea } from './funding';
import { givingArea } from './giving';
import { leavingArea } from './leaving';
import { ledgerArea } from './ledger';
import { milestonesArea } from './milestones';
import { limitsArea } from './limits';
import { purchaseChecksArea } from './purchaseChecks';
import { purchasesArea } from './purchases';
import { recapArea } from './recap';
import { repeatingChargeAlertsArea } from './repeatingChargeAlerts';
import { requestsArea } from './requests';
import { redepositsArea } from './redeposits';
import { savingsArea } from './savings';
import { settingsArea } from './settings';
import { sharedDeviceArea } from './sharedDevice';
import { statementsArea } from './statements';
import { subscriptionsArea } from './subscriptions';
import { transferEventsArea } from './transferEvents';
import { transfersArea } from './transfers';
import { unfundedPaydaysArea } from './unfundedPaydays';
import { vaultArea } from './vault';

export const areas = [
  allowanceArea,
  authorizationsArea,
  awayDaysArea,
  backgroundArea,
  bankAccountsArea,
  cardsArea,
  choreAutoApprovalArea,
  choreClaimsArea,
  choreConditionArea,
  choreReviewArea,
  choreSeriesArea,
  coParentArea,
  credentialsArea,
  declinesArea,
  devicesArea,
  familyArea,
  fundingArea,
  givingArea,
  leavingArea,
  ledgerArea,
  milestonesArea,
  limitsArea,
  purchaseChecksArea,
  purchasesArea,
  recapArea,
  repeatingChargeAlertsArea,
  requestsArea,
  redepositsArea,
  savingsArea,
  settingsArea,
  sharedDeviceArea,
  statementsArea,
  subscriptionsArea,
  transferEventsArea,
  transfersArea,
  unfundedPaydaysArea,
  vaultArea,
];

export const operations = Object.assign({}, ...areas.map((area) => area.operations));
