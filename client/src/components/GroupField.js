import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSelector } from '../store/AppContext';
import { layout } from '../theme/layout';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { Field } from './Field';
import { GroupPickerSheet } from './GroupPickerSheet';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A form field that chooses one group. */
export function GroupField({ groupId, onChange, canCreate = false }) {
  const groupName = useSelector((state) => state.groups.get(groupId).name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label="Group">
      <Touchable
        label={`Group: ${groupName}`}
        onPress={() => setIsPickerOpen(true)}
        style={[layout.row, styles.select]}
      >
        <Text numberOfLines={2} style={layout.fill}>
          {groupName}
        </Text>
        <Icon name="chevron-down" size={20} color="textMuted" />
      </Touchable>
      {isPickerOpen && (
        <GroupPickerSheet
          title="Choose a group"
          selectedGroupId={groupId}
          canCreate={canCreate}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  select: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
