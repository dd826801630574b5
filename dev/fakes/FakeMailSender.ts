import type { MailMessage, MailSender } from '../../functions/src/providers/MailSender';
import { RecordingSender } from './RecordingSender';

export class FakeMailSender extends RecordingSender<MailMessage> implements MailSender {}
