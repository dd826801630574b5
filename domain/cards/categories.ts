import { z } from 'zod';

export const categorySchema = z.enum(
  [
    'food',
    'fast_food',
    'groceries',
    'clothes',
    'books',
    'entertainment',
    'gaming',
    'transport',
    'shopping',
    'atm',
    'gambling',
    'adult',
    'other',
  ],
  'Pick a kind of store',
);
export type Category = z.infer<typeof categorySchema>;

export const channelSchema = z.enum(['in_person', 'online', 'atm'], 'Pick where the card is used');
export type Channel = z.infer<typeof channelSchema>;

export const CATEGORY_LABELS: Record<Category, string> = {
  food: 'Food',
  fast_food: 'Fast food',
  groceries: 'Groceries',
  clothes: 'Clothes',
  books: 'Books',
  entertainment: 'Entertainment',
  gaming: 'Gaming',
  transport: 'Transport',
  shopping: 'Shopping',
  atm: 'Cash',
  gambling: 'Gambling',
  adult: 'Adult',
  other: 'Other',
};
