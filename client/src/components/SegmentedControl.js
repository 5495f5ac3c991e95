import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../theme/fontScale';
import { colors, radii, sizes } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.label Names the choice for a screen reader.
 * @param {{value: string, label: string, icon?: string}[]} props.options
 * @param {boolean} [props.isIconOnly]
 */
export function SegmentedControl({ label, options, value, onChange, isIconOnly = false }) {
  const isStacked = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.horizontal]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isIconOnly && !isStacked && styles.equalWidth]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              {option.icon && (
                <Icon name={option.icon} size={isIconOnly ? 18 : sizes.smallIcon} color={color} />
              )}
              {!isIconOnly && (
                <Text variant="control" color={color} numberOfLines={1}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const styles = StyleSheet.create({
  track: { borderRadius: radii.control, backgroundColor: colors.field },
  horizontal: { flexDirection: 'row' },
  segment: { padding: TRACK_INSET },
  equalWidth: { flex: 1 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.control - TRACK_INSET,
  },
  selectedFace: { backgroundColor: colors.primary },
});
