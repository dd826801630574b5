import type { IconName } from '../Icon';

const DEFAULT_ICON: IconName = 'task-alt';

// The first match wins, so specific objects ("car") precede general verbs ("wash").
const ICONS_BY_PATTERN: readonly [RegExp, IconName][] = [
  [/\b(dog|cat|pet|puppy|kitten|fish|hamster|rabbit|litter)s?\b/i, 'pets'],
  [/\b(bed|sheet)s?\b/i, 'bed'],
  [/\brecycl/i, 'recycling'],
  [/\b(trash|garbage|bins?|compost)\b/i, 'delete-outline'],
  [/\bcars?\b/i, 'local-car-wash'],
  [/\b(dish|table\b)/i, 'restaurant'],
  [/\b(laundry|clothes|fold|socks|towels)\b/i, 'local-laundry-service'],
  [/\b(bath|toilet|shower)/i, 'bathtub'],
  [/\b(lawn|mow|yard|rake|leaves|weeds?)\b/i, 'grass'],
  [/\b(plant|garden|flower)/i, 'local-florist'],
  [/\b(snow|shovel)/i, 'ac-unit'],
  [/\b(cook|bake|breakfast|lunch|dinner|kitchen)/i, 'soup-kitchen'],
  [/\b(grocer|shopping)/i, 'shopping-basket'],
  [/\b(homework|study|read|reading|books?)\b/i, 'menu-book'],
  [/\b(piano|guitar|violin|music)\b/i, 'music-note'],
  [/\btoys?\b/i, 'toys'],
  [/\bbaby/i, 'child-care'],
  [/\b(clean|tidy|vacuum|sweep|mop|dust|wash|wipe)/i, 'cleaning-services'],
];

export function inferChoreIcon(title: string): IconName {
  return ICONS_BY_PATTERN.find(([pattern]) => pattern.test(title))?.[1] ?? DEFAULT_ICON;
}
