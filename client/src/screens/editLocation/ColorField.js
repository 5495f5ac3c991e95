import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SWATCHES } from '../../domain/swatches';
import { radii, sizes } from '../../theme/tokens';

const SWATCHES_PER_ROW = 6;

export function ColorField({ color, onChange }) {
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {SWATCHES.map((swatch) => {
          const isSelected = swatch.color === color;
          return (
            <Touchable
              key={swatch.color}
              role="radio"
              label={swatch.name}
              aria-checked={isSelected}
              onPress={() => onChange(swatch.color)}
              style={styles.cell}
            >
              <View style={[styles.ring, isSelected && { borderColor: swatch.color }]}>
                <View style={[styles.swatch, { backgroundColor: swatch.color }]}>
                  {isSelected && <Icon name="checkmark" size={20} color="onPrimary" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginHorizontal: -4 },
  // Rounded down, so that pixel rounding never wraps the last swatch.
  cell: { width: `${Math.floor(1000 / SWATCHES_PER_ROW) / 10}%`, alignItems: 'center' },
  ring: {
    width: sizes.control,
    height: sizes.control,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
