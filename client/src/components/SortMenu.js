import { StyleSheet } from 'react-native';

import { layout } from '../theme/layout';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { findOption } from './choices';
import { Icon } from './Icon';
import { Menu } from './Menu';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SortMenu({ options, value, onSelect }) {
  const { label } = findOption(options, value);
  return (
    <Menu
      options={options}
      value={value}
      onSelect={onSelect}
      renderTrigger={(openMenu) => (
        <Touchable label={`Sort: ${label}`} onPress={openMenu} style={[layout.tightRow, styles.trigger]}>
          <Icon name="swap-vertical" size={sizes.smallIcon} />
          <Text variant="control" color="primary">
            {label}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.surface,
  },
});
