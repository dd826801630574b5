import { shiftDay } from '../../backend/support/referenceCalendar';
import { listDifferences } from '../harness/invariants';
import { getBrand, getChargedCents } from './purchaseModel';
import { listSubscriptions } from './repeatingChargeModel';

const WARNING_DAY_COUNT = 3;
/** Food, fast food and cash. */
const EXCLUDED_MERCHANT_CODES = ['5812', '5814', '6011'];

/** A purchase is one charge, however often it clears. */
function addCharge(charges, purchase) {
  return [
    ...charges.filter((charge) => charge.purchase !== purchase),
    { purchase, day: purchase.day, amountCents: getChargedCents(purchase) },
  ].sort((first, second) => first.day.localeCompare(second.day));
}

function getOrCreateHistory(model, kid, brand) {
  let history = model.chargeHistories.find((other) => other.kid === kid && other.brand === brand);
  if (!history) {
    history = { kid, brand, charges: [], checkDays: [], warnedDueDay: '' };
    model.chargeHistories.push(history);
  }
  return history;
}

function listWarningDays({ dueDay }) {
  return Array.from({ length: WARNING_DAY_COUNT + 1 }, (_, index) => shiftDay(dueDay, -index));
}

function scheduleChecks(model, history, firstDay) {
  history.checkDays = listSubscriptions(history.charges, model.today)
    .flatMap(listWarningDays)
    .filter((day) => day >= firstDay);
}

function recordClearing(model, { purchase, event }) {
  const { kid, clearedCents, mcc } = purchase;
  if (event.type !== 'purchase_cleared' || clearedCents === 0) return;
  if (!kid.isActive || EXCLUDED_MERCHANT_CODES.includes(mcc)) return;

  const history = getOrCreateHistory(model, kid, getBrand(purchase));
  const previousCount = listSubscriptions(history.charges, model.today).length;
  history.charges = addCharge(history.charges, purchase);
  scheduleChecks(model, history, model.today);

  const subscriptions = listSubscriptions(history.charges, model.today);
  if (subscriptions.length <= previousCount) return;
  const { amountCents, yearlyCents } =
    subscriptions.find(({ latestPurchase }) => latestPurchase === purchase) ?? subscriptions.at(-1);
  model.chargeAlerts.push({ kid, type: 'detection', amounts: [amountCents, yearlyCents] });
}

/** Soonest first. A hold counts as the charge, and a blocked brand cannot charge. */
function listUpcomingCharges(model, kid) {
  const { today } = model;
  const holds = model.purchases.filter(
    (purchase) => purchase.kid === kid && purchase.heldCents > 0,
  );
  return model.chargeHistories
    .filter((history) => history.kid === kid && !kid.blockedBrands.has(history.brand))
    .filter((history) => listSubscriptions(history.charges, today).length > 0)
    .flatMap((history) => {
      const charges = holds
        .filter((purchase) => getBrand(purchase) === history.brand)
        .reduce(addCharge, history.charges);
      return listSubscriptions(charges, today).map((subscription) => ({
        ...subscription,
        history,
      }));
    })
    .filter(({ dueDay }) => dueDay <= shiftDay(today, WARNING_DAY_COUNT))
    .sort((first, second) => first.dueDay.localeCompare(second.dueDay));
}

function checkHistory(model, history) {
  const { kid } = history;
  let requiredCents = 0;
  for (const charge of listUpcomingCharges(model, kid)) {
    requiredCents += charge.amountCents;
    const shortfallCents = requiredCents - kid.spendCents;
    if (charge.history === history && shortfallCents > 0 && charge.dueDay > history.warnedDueDay) {
      history.warnedDueDay = charge.dueDay;
      model.chargeAlerts.push({
        kid,
        type: 'warning',
        amounts: [charge.amountCents, shortfallCents],
      });
    }
  }
  scheduleChecks(model, history, shiftDay(model.today, 1));
}

/** The first amount in the text is the price. The last is the yearly cost or the shortfall. */
function formatStoredAlert({ recipientId, refId, title, body }) {
  const type = title.includes('may charge') ? 'warning' : 'detection';
  const amounts = `${title} ${body}`
    .match(/\$[\d,]+\.\d\d/g)
    .map((text) => Number(text.replace(/\D/g, '')));
  return `to ${recipientId}: ${type} for ${refId}, ${[amounts[0], amounts.at(-1)]}`;
}

async function compareAlerts({ family, model }) {
  // Closing erases the notifications.
  if (model.closedAtMs !== null) return [];
  const recipientIds = [family.parent.id, ...model.kids.map(({ id }) => id)];
  const notifications = await family.listDocuments('notifications', {
    refType: 'repeatingCharges',
  });
  return listDifferences(
    notifications
      .filter(({ recipientId }) => recipientIds.includes(recipientId))
      .map(formatStoredAlert),
    model.chargeAlerts.flatMap(({ kid, type, amounts }) =>
      [family.parent.id, kid.id].map((id) => `to ${id}: ${type} for ${kid.id}, ${amounts}`),
    ),
  );
}

export const repeatingChargeAlertsArea = {
  createState: () => ({ chargeHistories: [], chargeAlerts: [] }),
  onPurchaseEvent: recordClearing,
  jobs: {
    checkRepeatingCharges: {
      listDue: (model) =>
        model.chargeHistories.filter(
          ({ kid, checkDays }) => kid.isActive && checkDays.some((day) => day <= model.today),
        ),
      process: checkHistory,
    },
  },
  listOutcomes: (model) => model.chargeAlerts.map(({ type }) => `repeating charge ${type}s`),
  invariants: { 'repeating charge alerts match the model': compareAlerts },
};
