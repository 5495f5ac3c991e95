import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

const RECENT_SECTIONS = [
  { title: 'Today', dayCount: 0 },
  { title: 'Yesterday', dayCount: 1 },
  { title: 'Previous 7 days', dayCount: 7 },
];

function getSection(timestamp, now) {
  const recentSection = RECENT_SECTIONS.map(({ title, dayCount }) => ({
    title,
    startsAt: startOfDay(subDays(now, dayCount)).toISOString(),
  })).find(({ startsAt }) => timestamp >= startsAt);
  const date = new Date(timestamp);
  return recentSection ?? { title: format(date, 'MMMM yyyy'), startsAt: startOfMonth(date).toISOString() };
}

/** Binary search for the index of the first location that was created before `timestamp`. */
function findFirstOlderIndex(locations, timestamp) {
  let low = 0;
  let high = locations.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (locations[middle].createdAt < timestamp) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Inserts `{id, sectionTitle}` items, by local calendar day, into locations that are sorted newest first.
 * Returns the `items` and the `sectionIndexes` of the inserted ones.
 */
export function insertDateHeaders(locations, now) {
  const sections = [];
  const sectionIndexes = [];
  let startIndex = 0;
  while (startIndex < locations.length) {
    const { title, startsAt } = getSection(locations[startIndex].createdAt, now);
    const endIndex = Math.max(startIndex + 1, findFirstOlderIndex(locations, startsAt));
    sectionIndexes.push(startIndex + sections.length);
    sections.push(
      [{ id: `section:${title}`, sectionTitle: title }].concat(locations.slice(startIndex, endIndex)),
    );
    startIndex = endIndex;
  }
  return { items: [].concat(...sections), sectionIndexes };
}
