import { FakeMailSender } from '../../dev/fakes/FakeMailSender';
import { FakeSmsSender } from '../../dev/fakes/FakeSmsSender';
import { describeMailSenderContract, describeSmsSenderContract } from './senderContracts';

// Each fake is its own inbox driver.
const mailSender = new FakeMailSender();
describeMailSenderContract(mailSender, mailSender);

const smsSender = new FakeSmsSender();
describeSmsSenderContract(smsSender, smsSender);
