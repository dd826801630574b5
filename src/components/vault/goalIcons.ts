import type { GoalIcon } from '../../../domain/vault/goal';
import type { IconName } from '../Icon';

export const GOAL_ICONS: Record<GoalIcon, { name: IconName; label: string }> = {
  star: { name: 'star', label: 'Star' },
  toy: { name: 'toys', label: 'Toy' },
  game: { name: 'sports-esports', label: 'Game' },
  bike: { name: 'pedal-bike', label: 'Bike' },
  skateboard: { name: 'skateboarding', label: 'Skateboard' },
  music: { name: 'headphones', label: 'Music' },
  phone: { name: 'smartphone', label: 'Phone' },
  book: { name: 'menu-book', label: 'Book' },
  clothes: { name: 'checkroom', label: 'Clothes' },
  pet: { name: 'pets', label: 'Pet' },
  trip: { name: 'flight', label: 'Trip' },
  gift: { name: 'card-giftcard', label: 'Gift' },
};
