import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTutorialTargets } from '../../components/TutorialTargets';
import { formatCount, formatMeasuredDistance } from '../../domain/formatting';
import { useActions, useSelector } from '../../store/AppContext';
import { selectComparison, selectGroupLocations, selectMeasurement } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';

/** Opens the list, and names the nearest location without opening it. */
export function ListButton({ groupId }) {
  const locations = useSelector(selectGroupLocations, groupId);
  const { nearest } = useSelector(selectComparison, groupId);
  const { origin } = useSelector(selectMeasurement, groupId);
  const unit = useSelector((state) => state.settings.unit);
  const { setListPosition } = useActions();
  const { listRef } = useTutorialTargets();

  const countText = formatCount(locations.length, 'location');
  const title = nearest ? `${countText}${origin.name ? ` from ${origin.name}` : ''}` : 'List';
  const nearestName = nearest && locations.find(({ id }) => id === nearest.locationId).name;
  const detail = nearest ? `Nearest: ${nearestName}` : countText;
  const distanceText = nearest ? ` · ${formatMeasuredDistance(nearest.distance, unit)}` : '';

  return (
    <Touchable
      ref={listRef}
      label={`Open list: ${nearest ? `${title}. ` : ''}${detail}${distanceText}`}
      onPress={() => setListPosition('half')}
      style={[layout.floatingCard, layout.row, styles.button]}
      pressedStyle={styles.pressed}
    >
      <IconDisc icon="list" />
      <View style={layout.fill}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.detail}>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={layout.shrink}>
            {detail}
          </Text>
          <Text variant="caption" color="textMuted" style={layout.noShrink}>
            {distanceText}
          </Text>
        </View>
      </View>
      <Icon name="chevron-up" size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.md, paddingRight: spacing.lg },
  pressed: { backgroundColor: colors.field },
  detail: { flexDirection: 'row' },
});
