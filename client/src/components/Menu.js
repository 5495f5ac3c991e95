import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';

import { ControlFontScale } from '../theme/fontScale';
import { layout } from '../theme/layout';
import { colors, radii, shadows, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { useCoverScreen } from './OverlayHost';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBackHandler } from './useBackHandler';

// Paper measures and reopens the menu whenever its anchor is another element.
const ANCHOR = <View style={{ height: spacing.xs }} />;

function MenuItem({ option, isSelected, onPress }) {
  const activeColor = isSelected ? 'primary' : (option.color ?? 'text');
  const color = option.isDisabled ? 'textDisabled' : activeColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={option.label}
      aria-checked={isSelected}
      disabled={option.isDisabled}
      onPress={onPress}
      style={[layout.row, styles.item]}
      pressedStyle={styles.pressedItem}
    >
      <Icon name={option.icon} size={20} color={color} />
      <Text variant={isSelected ? 'bodyStrong' : 'body'} color={color} style={layout.grow}>
        {option.label}
      </Text>
      {isSelected && <Icon name="checkmark" size={20} />}
    </Touchable>
  );
}

function OpenMenu({ options, value, onSelect, onClose }) {
  useCoverScreen();
  // Paper's own back handler lets the press through to the navigator.
  useBackHandler(onClose);
  return (
    <View style={styles.anchor}>
      <PaperMenu
        visible
        anchor={ANCHOR}
        anchorPosition="bottom"
        statusBarHeight={0}
        mode="flat"
        onDismiss={onClose}
        contentStyle={styles.menu}
      >
        <ControlFontScale>
          {options.map((option) => (
            <MenuItem
              key={option.value}
              option={option}
              isSelected={value === undefined ? undefined : option.value === value}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </ControlFontScale>
      </PaperMenu>
    </View>
  );
}

/**
 * A dropdown below the control that `renderTrigger(openMenu)` returns.
 *
 * @param {object} props
 * @param {{value: string, label: string, icon: string, color?: string, isDisabled?: boolean}[]} props.options
 * @param {string} [props.value] The checked option; omitted for a menu of commands.
 */
export function Menu({ renderTrigger, ...props }) {
  const [isOpen, setIsOpen] = useState(false);

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  // Paper's Menu is mounted only while it is open: a hidden one takes the focus and can fail to reopen.
  return (
    <View>
      {renderTrigger(openMenu)}
      {isOpen && <OpenMenu {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: '100%', left: 0, right: 0 },
  menu: { minWidth: 200, paddingVertical: 6, borderRadius: radii.card, boxShadow: shadows.raised },
  item: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  pressedItem: { backgroundColor: colors.field },
});
