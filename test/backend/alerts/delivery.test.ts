import { setUpFamily, takeLoggedErrors } from '../support/setup';

const PHONE = '+12125550123';
const ALERT_TITLE = 'Your $50.00 load was returned';

async function enableUrgentChannels({ backend, family, parent }) {
  await parent.run('requestPhoneCode', { phone: PHONE });
  await parent.run('confirmPhone', { phone: PHONE, code: backend.sms.getLatestCode(PHONE) });
  await family.reference
    .collection('preferences')
    .doc(parent.id)
    .set({ id: parent.id, urgentByEmail: true, urgentBySms: true });
}

async function returnLoad({ backend, family }) {
  await backend.deliverBankEvents(backend.bank.returnTransfer(await family.loadAndSettle(5000)));
  await backend.drainOutbox();
}

function countDeliveries({ pushMessages, mail, sms }) {
  return {
    push: pushMessages.filter(({ title }) => title === ALERT_TITLE).length,
    mail: mail.listMessages().filter(({ subject }) => subject === ALERT_TITLE).length,
    sms: sms.listMessages().filter(({ text }) => text.includes(ALERT_TITLE)).length,
  };
}

test('an urgent alert goes only by push until the parent opts in', async () => {
  const context = await setUpFamily();

  await returnLoad(context);

  expect(countDeliveries(context.backend)).toEqual({ push: 1, mail: 0, sms: 0 });
});

test('markup and line breaks in a merchant name reach the mail as one line of text', async () => {
  const context = await setUpFamily();
  const { backend, family, kid } = context;
  await enableUrgentChannels(context);
  await backend.drainOutbox();

  await family.authorizePurchase(kid, 300, { merchant: '<b>x</b>\r\nBcc: =1+1' });
  await backend.drainOutbox();

  const [latestMail] = backend.mail.listMessages();
  expect(latestMail.text).toContain('<b>x</b> Bcc: =1+1');
});

test('a removed phone number gets no text', async () => {
  const context = await setUpFamily();
  await enableUrgentChannels(context);
  await context.parent.run('removePhone');

  await returnLoad(context);

  expect(countDeliveries(context.backend)).toEqual({ push: 1, mail: 1, sms: 0 });
});

test.each(['push', 'mail', 'sms'])(
  'a failing %s sender blocks and repeats nothing',
  async (channel) => {
    const context = await setUpFamily();
    const { backend, family, parent } = context;
    await enableUrgentChannels(context);
    jest.spyOn(backend[channel], 'send').mockRejectedValue(new Error('Sender unavailable'));

    await returnLoad(context);
    for (let sweepCount = 0; sweepCount < 6; sweepCount += 1) {
      backend.clock.advanceMinutes(60);
      await backend.drainOutbox();
    }

    expect(takeLoggedErrors()).not.toEqual([]);
    expect(await family.listLedger()).toMatchObject([{ kind: 'load' }, { kind: 'load_return' }]);
    expect(await family.listNotifications(parent, { title: ALERT_TITLE })).toHaveLength(1);
    expect(countDeliveries(backend)).toEqual({ push: 1, mail: 1, sms: 1, [channel]: 0 });
    expect(await backend.listOutboxEntries()).toEqual([]);
  },
);
