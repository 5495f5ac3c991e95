import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { ControlFontScale } from '../theme/fontScale';
import { colors, radii, sizes } from '../theme/tokens';

const ICONS = { Map: 'map', Groups: 'albums', Settings: 'settings' };

export function TabBar({ state, navigation, insets }) {
  return (
    <ControlFontScale>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() =>
                isSelected
                  ? navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
                  : navigation.navigate(name)
              }
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} color={color} />
              </View>
              <Text variant="tab" color={color}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ControlFontScale>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', gap: 1 },
  pill: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
});
