import { compareText } from '../text';
import { GEAR_CATEGORIES, type GearItem } from './gearItem';
import type { GearUsage } from './usage';

interface GearGroup {
  category: GearItem['category'];
  usages: GearUsage[];
}

export function isRetired(item: GearItem): boolean {
  return item.condition === 'retired';
}

/** Orders by category, then items in use before retired ones, then by name. */
export function compareGearItems(first: GearItem, second: GearItem): number {
  return (
    GEAR_CATEGORIES.indexOf(first.category) - GEAR_CATEGORIES.indexOf(second.category) ||
    Number(isRetired(first)) - Number(isRetired(second)) ||
    compareText(first.name, second.name)
  );
}

/** Omits categories without items. */
export function groupGearByCategory(usages: readonly GearUsage[]): GearGroup[] {
  const sortedUsages = [...usages].sort((first, second) =>
    compareGearItems(first.item, second.item),
  );
  const groups = GEAR_CATEGORIES.map((category) => ({
    category,
    usages: sortedUsages.filter((usage) => usage.item.category === category),
  }));
  return groups.filter((group) => group.usages.length > 0);
}
