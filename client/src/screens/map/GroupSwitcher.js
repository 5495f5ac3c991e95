import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { GroupPickerSheet } from '../../components/GroupPickerSheet';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount, formatInteger } from '../../domain/formatting';
import { useActions, useSelector } from '../../store/AppContext';
import { selectActiveGroup, selectGroupLocations } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { radii, sizes, spacing } from '../../theme/tokens';

export function GroupSwitcher({ groupId }) {
  const { name } = useSelector(selectActiveGroup);
  const locationCount = useSelector(selectGroupLocations, groupId).length;
  const { showGroup } = useActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`Switch group: ${name}, ${formatCount(locationCount, 'location')}`}
        onPress={() => setIsPickerOpen(true)}
        style={[layout.floatingCard, styles.switcher]}
      >
        <Icon name="albums" size={18} />
        <Text variant="figure" numberOfLines={1} style={layout.shrink}>
          {name}
        </Text>
        <Badge label={formatInteger(locationCount)} />
        <Icon name="chevron-down" size={sizes.smallIcon} color="textMuted" />
      </Touchable>
      {isPickerOpen && (
        <GroupPickerSheet
          title="Show a group"
          selectedGroupId={groupId}
          canCreate
          onSelect={showGroup}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    maxWidth: '100%',
    height: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
});
