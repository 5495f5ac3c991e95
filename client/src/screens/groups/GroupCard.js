import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { GroupThumbnail } from '../../components/GroupThumbnail';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount, formatDay } from '../../domain/formatting';
import { useActions, useSelector } from '../../store/AppContext';
import { selectActiveGroupId, selectGroupLocations, selectToday } from '../../store/selectors';
import { useIsLargeText } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';
import { GroupMenu } from './GroupMenu';

export function GroupCard({ group }) {
  const locations = useSelector(selectGroupLocations, group.id);
  const isActive = useSelector((state) => selectActiveGroupId(state) === group.id);
  const today = useSelector(selectToday);
  const { showGroup, setListPosition } = useActions();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const countText = formatCount(locations.length, 'location');
  const modifiedText = `Modified ${formatDay(group.modifiedAt, today)}`;

  function openGroup() {
    setListPosition('closed');
    showGroup(group.id);
    navigation.navigate('Map');
  }

  return (
    <View style={[layout.card, styles.card, isActive && styles.activeCard]}>
      <Touchable
        testID="group-card"
        label={`${group.name}, ${countText} · ${modifiedText}${isActive ? ', On map' : ''}`}
        onPress={openGroup}
        style={[layout.row, styles.content]}
      >
        {!isLargeText && <GroupThumbnail locations={locations} size={56} />}
        <View style={layout.fill}>
          <View style={styles.line}>
            <Text variant="bodyStrong" numberOfLines={2} style={layout.shrink}>
              {group.name}
            </Text>
            {isActive && <Badge label="On map" />}
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="textMuted">
              {countText} ·
            </Text>
            <Text variant="caption" color="textMuted" style={layout.shrink}>
              {modifiedText}
            </Text>
          </View>
        </View>
      </Touchable>
      <GroupMenu group={group} locationCount={locations.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  activeCard: { borderColor: colors.primary },
  content: { flex: 1, padding: spacing.md, paddingRight: 0 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
