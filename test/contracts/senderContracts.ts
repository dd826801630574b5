import type { MailMessage, MailSender } from '../../functions/src/providers/MailSender';
import type { SmsMessage, SmsSender } from '../../functions/src/providers/SmsSender';

interface InboxDriver<Message> {
  /** Returns what the recipient has received, newest first. */
  listMessages(to: string): Message[] | Promise<Message[]>;
}

const UNICODE_TEXT = 'Zoë spent $5.00 at <b>Tom & Jerry’s</b> 🍦';

export function describeMailSenderContract(
  mailSender: MailSender,
  driver: InboxDriver<MailMessage>,
) {
  describe('MailSender contract', () => {
    test('delivers the subject and multi-line text unchanged', async () => {
      const message = {
        to: 'first@example.com',
        subject: UNICODE_TEXT,
        text: `${UNICODE_TEXT}\n\nLine 2`,
      };
      await mailSender.send(message);
      expect((await driver.listMessages(message.to))[0]).toEqual(message);
    });

    test('delivers each message once, to its recipient only', async () => {
      const message = { to: 'second@example.com', subject: 'Code', text: '111111' };
      await mailSender.send(message);
      await mailSender.send({ to: 'third@example.com', subject: 'Code', text: '222222' });
      expect(await driver.listMessages(message.to)).toEqual([message]);
    });
  });
}

export function describeSmsSenderContract(smsSender: SmsSender, driver: InboxDriver<SmsMessage>) {
  describe('SmsSender contract', () => {
    test('delivers multi-segment Unicode text unchanged', async () => {
      const message = { to: '+12125550101', text: UNICODE_TEXT.repeat(5) };
      await smsSender.send(message);
      expect((await driver.listMessages(message.to))[0]).toEqual(message);
    });

    test('delivers each message once, to its recipient only', async () => {
      const message = { to: '+12125550102', text: '111111' };
      await smsSender.send(message);
      await smsSender.send({ to: '+12125550103', text: '222222' });
      expect(await driver.listMessages(message.to)).toEqual([message]);
    });
  });
}
