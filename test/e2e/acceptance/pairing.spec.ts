import { createFamily, expect, KID_PIN, test } from '../support';
import { submitPairingCode } from '../support/accountSteps';

test('acceptance check 12: a pairing code older than 24 hours is refused', async ({
  openApp,
  stackClock,
}) => {
  const {
    kids: [ava],
  } = await createFamily();
  await stackClock.advanceHours(24.1);
  const page = await openApp(null);

  await submitPairingCode(page, ava.pairingCode, KID_PIN);

  await expect(page.getByText('Code expired; ask a parent for a new one')).toBeVisible();
  await expect(page.getByText('Check both numbers')).toBeVisible();
});
