import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { colors, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SELECTION_ICONS = {
  radio: { checked: 'checkmark' },
  checkbox: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
};

/**
 * One row of a sheet.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.leading] Replaces the disc with `icon`.
 * @param {'button' | 'radio' | 'checkbox'} [props.role]
 * @param {string} [props.color] The label's key in `colors`.
 */
export function SheetOption({ label, detail, icon, leading, role, isChecked, color = 'text', onPress }) {
  const selectionIcon = SELECTION_ICONS[role]?.[isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable
      role={role}
      label={detail ? `${label}, ${detail}` : label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[layout.row, styles.option]}
      pressedStyle={styles.pressed}
    >
      {leading ?? <IconDisc icon={icon} />}
      <View style={layout.fill}>
        <Text variant="bodyStrong" color={color} numberOfLines={2}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {selectionIcon && <Icon name={selectionIcon} size={24} color={isChecked ? 'primary' : 'textMuted'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  pressed: { backgroundColor: colors.field },
});
