import { FakeBank } from '../../dev/fakes/FakeBank';
import { describeBankLinkContract } from './bankLinkContract';

const bank = new FakeBank();
const METHOD_NAMES = {
  settled: 'settleTransfer',
  failed: 'failTransfer',
  returned: 'returnTransfer',
} as const;

describeBankLinkContract(bank, {
  completeLinkSession: async () => bank.createPublicToken({ nickname: 'Checking', last4: '6789' }),
  async raiseTransferEvent(transferId, type, returnCode) {
    const event = bank[METHOD_NAMES[type]](transferId, returnCode);
    return (fault) => bank.signEvents([event], fault);
  },
});
