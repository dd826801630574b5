import type { SmsMessage, SmsSender } from '../../functions/src/providers/SmsSender';
import { RecordingSender } from './RecordingSender';

export class FakeSmsSender extends RecordingSender<SmsMessage> implements SmsSender {}
