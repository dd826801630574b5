import type { Category } from '../../../domain/cards/categories';
import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  food: 'restaurant',
  fast_food: 'fastfood',
  groceries: 'local-grocery-store',
  clothes: 'checkroom',
  books: 'menu-book',
  entertainment: 'local-activity',
  gaming: 'sports-esports',
  transport: 'directions-bus',
  shopping: 'shopping-bag',
  atm: 'local-atm',
  gambling: 'casino',
  adult: 'block',
  other: 'storefront',
};
