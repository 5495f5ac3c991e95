import { colors } from '../../../client/src/theme/tokens';

const AERIAL_PALETTE = {
  land: '#3F4A37',
  park: '#28421F',
  building: '#5E6059',
  water: '#1C394A',
  label: colors.surface,
  labelHalo: colors.text,
};

export const PALETTES = {
  standard: {
    land: colors.mapBackground,
    park: '#D3E8C5',
    building: '#E8E3DA',
    water: '#B7DAEC',
    street: colors.surface,
    highway: '#FBE2A2',
    label: colors.text,
    labelHalo: colors.surface,
  },
  satellite: { ...AERIAL_PALETTE, street: '#535849', highway: '#6C6D63' },
  hybrid: { ...AERIAL_PALETTE, street: '#8E8D80', highway: '#BBA765' },
};
