import { kidsCollection } from '../../../domain/family/kid';
import { defineCommand } from '../core/command';

export const setLessons = defineCommand('setLessons', {
  roles: ['parent'],
  async execute(transaction, { kidId, enabled }) {
    transaction.update(kidsCollection, kidId, { lessonsEnabled: enabled });
  },
});
