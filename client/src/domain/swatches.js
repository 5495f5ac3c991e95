export const SWATCHES = [
  { name: 'Wine', color: '#871C3C' },
  { name: 'Red', color: '#D32F2F' },
  { name: 'Orange', color: '#C75000' },
  { name: 'Amber', color: '#9A6B00' },
  { name: 'Olive', color: '#66780F' },
  { name: 'Green', color: '#1E7F43' },
  { name: 'Teal', color: '#00796F' },
  { name: 'Sky', color: '#0277A8' },
  { name: 'Blue', color: '#2855C8' },
  { name: 'Violet', color: '#6C3FC5' },
  { name: 'Pink', color: '#C2307E' },
  { name: 'Slate', color: '#55606E' },
];

// Coprime with the swatch count, so consecutive locations get distant hues and every swatch is reached.
const HUE_STRIDE = 5;
const ASSIGNMENT_ORDER = SWATCHES.map((_, index) => SWATCHES[(index * HUE_STRIDE) % SWATCHES.length].color);

export function getLeastUsedColor(locations) {
  const useCounts = ASSIGNMENT_ORDER.map(
    (color) => locations.filter((location) => location.color === color).length,
  );
  return ASSIGNMENT_ORDER[useCounts.indexOf(Math.min(...useCounts))];
}
