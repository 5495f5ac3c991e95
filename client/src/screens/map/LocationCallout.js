import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAddress, formatMeasuredDistance, formatTravel } from '../../domain/formatting';
import { useSelector } from '../../store/AppContext';
import { selectDistances, selectMeasurement } from '../../store/selectors';
import { useFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { colors, markerSizes, radii, shadows, spacing } from '../../theme/tokens';

const MIN_WIDTH_FOR_ONE_ROW = 230;
const TIP_SIZE = 14;

function selectDetail(state, { marker, groupId }) {
  if (marker.isOrigin) return 'Starting point';
  const distance = selectDistances(state, groupId).get(marker.id);
  if (!distance) return formatAddress(state.locations.get(marker.id) ?? marker);
  const travel = formatTravel(distance, selectMeasurement(state, groupId));
  return `${formatMeasuredDistance(distance, state.settings.unit)} · ${travel}`;
}

/** The bubble above the selected marker. All of it opens the location's details. */
export function LocationCallout({ marker, groupId, maxWidth, onPress }) {
  const detail = useSelector(selectDetail, { marker, groupId });
  const isOneRow = maxWidth >= MIN_WIDTH_FOR_ONE_ROW * useFontScale();
  return (
    <View style={[styles.callout, { maxWidth }]}>
      <Touchable
        label={`Details: ${marker.label}, ${detail}`}
        onPress={onPress}
        style={[layout.floatingCard, styles.bubble, isOneRow && styles.oneRowBubble]}
      >
        <View style={layout.shrink}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {marker.label}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        <View style={isOneRow && styles.detailsButton}>
          <Text variant="control" color={isOneRow ? 'onPrimary' : 'primary'}>
            Details
          </Text>
        </View>
      </Touchable>
      <View style={styles.tip} />
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { paddingBottom: markerSizes.selectedRadius + spacing.sm, pointerEvents: 'box-none' },
  bubble: { paddingVertical: 10, paddingHorizontal: 14, boxShadow: shadows.raised },
  oneRowBubble: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: 10 },
  detailsButton: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  tip: {
    alignSelf: 'center',
    width: TIP_SIZE,
    height: TIP_SIZE,
    marginTop: -TIP_SIZE / 2,
    borderRadius: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
});
