import { FlatList, StyleSheet, View } from 'react-native';

import { DATE_ADDED_SORT_OPTION, NAME_SORT_OPTION } from '../../components/choices';
import { IconButton } from '../../components/IconButton';
import { NewGroupControl } from '../../components/NewGroupControl';
import { Page } from '../../components/Page';
import { SortMenu } from '../../components/SortMenu';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatting';
import { FREE_LIMITS } from '../../domain/limits';
import { useActions, useSelector } from '../../store/AppContext';
import { selectSortedGroups } from '../../store/selectors';
import { ControlFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';
import { GroupCard } from './GroupCard';

const SORT_OPTIONS = [
  NAME_SORT_OPTION,
  DATE_ADDED_SORT_OPTION,
  { value: 'dateModified', label: 'Date modified', icon: 'time-outline' },
];

function renderNewGroupButton(onPress) {
  return (
    <IconButton
      label="New group"
      icon="add"
      iconSize={26}
      background="surface"
      onPress={onPress}
      style={styles.addButton}
    />
  );
}

function selectSubtitle({ entitlement, groups, locations }) {
  return entitlement.unlocked
    ? `${formatCount(locations.size, 'location')} saved`
    : `${groups.size} of ${FREE_LIMITS.groups} free groups`;
}

export function GroupsScreen() {
  const groups = useSelector(selectSortedGroups);
  const groupSort = useSelector((state) => state.settings.groupSort);
  const subtitle = useSelector(selectSubtitle);
  const { updateSettings } = useActions();

  return (
    <Page
      title="Groups"
      subtitle={subtitle}
      action={<NewGroupControl renderTrigger={renderNewGroupButton} />}
    >
      <FlatList
        data={groups}
        renderItem={({ item }) => <GroupCard group={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ControlFontScale>
            <View style={layout.row}>
              <Text variant="control" color="textMuted" style={layout.fill}>
                {formatCount(groups.length, 'group')}
              </Text>
              <SortMenu
                options={SORT_OPTIONS}
                value={groupSort}
                onSelect={(value) => updateSettings({ groupSort: value })}
              />
            </View>
          </ControlFontScale>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  addButton: { width: sizes.control, height: sizes.control },
  list: { gap: spacing.md, padding: spacing.lg },
});
