import { listMissingProviders } from './missingProviders';

test('names each missing provider and whether it is required', () => {
  expect(listMissingProviders({ mailSender: {}, bankLink: {}, pushSender: {} })).toMatchObject([
    { name: 'cardIssuer', isRequired: true },
    { name: 'smsSender', isRequired: false },
  ]);
});

test('names nothing when every provider is configured', () => {
  const providers = { mailSender: {}, cardIssuer: {}, bankLink: {}, smsSender: {}, pushSender: {} };

  expect(listMissingProviders(providers)).toEqual([]);
});
