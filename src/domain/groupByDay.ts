import { formatLocalDate } from './dates';
import type { LocalDate, Timestamp } from './records';

export interface DayGroup<Item> {
  date: LocalDate;
  items: Item[];
}

/** Groups `items`, which are in time order, by their date in the phone's time zone. */
export function groupByDay<Item>(items: Item[], getTimestamp: (item: Item) => Timestamp): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  for (const item of items) {
    const date = formatLocalDate(new Date(getTimestamp(item)));
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === date) lastGroup.items.push(item);
    else groups.push({ date, items: [item] });
  }
  return groups;
}
