import { convertDigitsToAscii } from './digits';

// The collator's `numeric` option doubles the cost of comparing digits, so the sort keys encode numbers instead.
const collator = new Intl.Collator('en', { sensitivity: 'base' });

// Captures the digits of a number after its leading zeros.
const NUMBER_PATTERN = /0*(\d+)/g;

const sortKeysByName = new Map();

/** "2" becomes "012" and "10" becomes "0210", so that text order is numeric order. */
function prefixDigitCount(_, digits) {
  return String(digits.length).padStart(2, '0') + digits;
}

function getSortKey(name) {
  let sortKey = sortKeysByName.get(name);
  if (sortKey === undefined) {
    sortKey = convertDigitsToAscii(name)
      .replace(/\s{2,}/g, ' ')
      .replace(NUMBER_PATTERN, prefixDigitCount);
    sortKeysByName.set(name, sortKey);
  }
  return sortKey;
}

function groupBySortKey(records) {
  const groupsByKey = new Map();
  records.forEach((record) => {
    const sortKey = getSortKey(record.name);
    const group = groupsByKey.get(sortKey);
    if (group) group.push(record);
    else groupsByKey.set(sortKey, [record]);
  });
  return groupsByKey;
}

/**
 * Returns `records` in the natural order of their names. The comparator `breakTie` orders names that differ only in
 * case, accents or spacing. Each collator comparison is a native call, so only the distinct keys are collated.
 */
export function sortByName(records, breakTie) {
  const groupsByKey = groupBySortKey(records);
  const sortKeys = [...groupsByKey.keys()].sort(collator.compare);
  const sortedRecords = [];
  let tiedRecords = null;
  sortKeys.forEach((sortKey, index) => {
    const group = groupsByKey.get(sortKey);
    tiedRecords = tiedRecords?.concat(group) ?? group;
    const isLastOfTie = index === sortKeys.length - 1 || collator.compare(sortKey, sortKeys[index + 1]) !== 0;
    if (isLastOfTie) {
      if (tiedRecords.length > 1) tiedRecords.sort(breakTie);
      tiedRecords.forEach((record) => sortedRecords.push(record));
      tiedRecords = null;
    }
  });
  return sortedRecords;
}
