export const DISTANCE_MODE_OPTIONS = [
  { value: 'driving', label: 'Driving', icon: 'car' },
  { value: 'walking', label: 'Walking', icon: 'walk' },
];

export const MAP_TYPE_OPTIONS = [
  { value: 'standard', label: 'Standard', icon: 'map-outline' },
  { value: 'satellite', label: 'Satellite', icon: 'earth-outline' },
  { value: 'hybrid', label: 'Hybrid', icon: 'layers-outline' },
];

export const NAME_SORT_OPTION = { value: 'name', label: 'Name', icon: 'text-outline' };
export const DATE_ADDED_SORT_OPTION = { value: 'dateAdded', label: 'Date added', icon: 'calendar-outline' };

export function findOption(options, value) {
  return options.find((option) => option.value === value);
}
