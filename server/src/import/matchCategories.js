const { CATEGORIES, loadTranslations } = require('../search/categories');

const ENGLISH = loadTranslations('en');

/** Tags that put a place in a category although the tagging schema does not say so. */
const IMPLIED_CATEGORY_IDS = new Map([
  ['atm=yes', 'amenity/atm'],
  ['sport=fitness', 'leisure/fitness_centre'],
  ['amenity=gym', 'leisure/fitness_centre'],
  ['healthcare=pharmacy', 'amenity/pharmacy'],
]);

const CATEGORY_KEYS = new Set(['atm', ...CATEGORIES.flatMap(({ tags }) => Object.keys(tags))]);

/** By their first tag, as "key=value". */
const categoriesByTag = new Map();
for (const category of CATEGORIES) {
  const tag = Object.entries(category.tags)[0].join('=');
  categoriesByTag.set(tag, [...(categoriesByTag.get(tag) ?? []), category]);
}

function listTags(tags) {
  return Object.entries(tags)
    .filter(([key]) => CATEGORY_KEYS.has(key))
    .flatMap(([key, values]) => values.split(';').map((value) => `${key}=${value.trim()}`));
}

/** The ids of the categories whose tags are all among `tags`, in the order of the tags. */
function matchCategories(tags) {
  const presentTags = listTags(tags);
  const categoryIds = presentTags
    .flatMap((tag) => categoriesByTag.get(tag) ?? [])
    .filter((category) => listTags(category.tags).every((tag) => presentTags.includes(tag)))
    .map(({ id }) => id);
  return [...new Set([...categoryIds, ...presentTags.flatMap((tag) => IMPLIED_CATEGORY_IDS.get(tag) ?? [])])];
}

/** The English name of the most general of `categoryIds`, for a place that has no name. */
function getCategoryName(categoryIds) {
  const [id] = categoryIds.toSorted((first, second) => first.split('/').length - second.split('/').length);
  return ENGLISH[id]?.name?.split(' / ')[0] ?? id.split('/').at(-1).replaceAll('_', ' ');
}

module.exports = { getCategoryName, matchCategories };
