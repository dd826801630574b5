import fc from 'fast-check';

export const recapArea = {
  operations: {
    setWeeklyRecap: {
      weight: 2,
      choices: { enabled: fc.boolean(), byEmail: fc.boolean() },
      plan: (world, input) => world.createCommandAction('setWeeklyRecap', input, {}),
    },
  },
  jobs: { sendWeeklyRecaps: { listDue: () => [] } },
  invariants: {
    'no parent gets the same recap twice': async ({ family }) => {
      const notifications = await family.listDocuments('notifications', { refType: 'recap' });
      const keys = notifications.map(({ recipientId, refId }) => `${recipientId} ${refId}`);
      return keys.filter((key, index) => keys.indexOf(key) !== index);
    },
  },
};
