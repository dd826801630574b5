import { listUsableAccounts } from './accountSelection';

const savings = { id: 'savings', isDefault: false, needsRelink: false };
const checking = { id: 'checking', isDefault: true, needsRelink: false };

describe('listUsableAccounts', () => {
  it('sorts the default account first', () => {
    expect(listUsableAccounts([savings, checking])).toEqual([checking, savings]);
  });

  it('omits an account that must be linked again, even the default', () => {
    expect(listUsableAccounts([savings, { ...checking, needsRelink: true }])).toEqual([savings]);
  });
});
