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

/** Inserts `{id, sectionTitle}` items, by local calendar day, into locations that are sorted newest first. */
export function insertDateHeaders(locations, now) {
  const items = [];
  let section = null;
  for (const location of locations) {
    if (section === null || location.createdAt < section.startsAt) {
      section = getSection(location.createdAt, now);
      items.push({ id: `section:${section.title}`, sectionTitle: section.title });
    }
    items.push(location);
  }
  return items;
}
