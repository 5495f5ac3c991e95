import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DISTANCE_MODE_OPTIONS, findOption } from '../../components/choices';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { NavigateSheet } from '../../components/NavigateSheet';
import { Text } from '../../components/Text';
import { useCopyCoordinates } from '../../components/useCopyCoordinates';
import { getStraightDistance } from '../../domain/distances';
import { formatCoordinates, formatMeasuredDistance, formatTravel } from '../../domain/formatting';
import { useSelector } from '../../store/AppContext';
import {
  selectActiveGroupId,
  selectDistances,
  selectDistanceStatus,
  selectMeasurement,
} from '../../store/selectors';
import { useFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { colors, radii, spacing } from '../../theme/tokens';

const DISTANCE_MIN_WIDTH = 120;

/** Returns the distance that the map and the list show; a draft has only a straight line. */
function useDistanceTexts(location) {
  const groupId = useSelector(selectActiveGroupId);
  const measurement = useSelector(selectMeasurement, groupId);
  const knownDistance = useSelector(selectDistances, groupId).get(location.id);
  const isLocating = useSelector(selectDistanceStatus, groupId) === 'locating';
  const unit = useSelector((state) => state.settings.unit);
  const { origin, mode } = measurement;

  if (origin === null) {
    const detail = isLocating ? 'Finding your location…' : 'Enable location to see distances';
    return { icon: 'navigate-outline', detail };
  }
  if (origin.locationId === location.id)
    return { title: 'Starting point', icon: 'flag', detail: 'Distances start here' };
  const distance = knownDistance ?? getStraightDistance(origin, location);
  const modeOption = findOption(DISTANCE_MODE_OPTIONS, mode);
  const travel = formatTravel(distance, measurement);
  return {
    title: formatMeasuredDistance(distance, unit),
    icon: modeOption.icon,
    detail: distance.kind === 'straight' ? `${modeOption.label} · ${travel}` : travel,
  };
}

/** The read-only facts above the form: distance, address and coordinates. */
export function LocationSummary({ location }) {
  const { title, icon, detail } = useDistanceTexts(location);
  const fontScale = useFontScale();
  const copyCoordinates = useCopyCoordinates();
  const [isNavigating, setIsNavigating] = useState(false);

  return (
    <View>
      <View style={[layout.wrappingRow, styles.card]}>
        <View style={[layout.grow, layout.shrink, { flexBasis: DISTANCE_MIN_WIDTH * fontScale }]}>
          {title && <Text variant="heading">{title}</Text>}
          <View style={layout.tightRow}>
            <Icon name={icon} size={15} color="textMuted" />
            <Text variant="caption" color="textMuted" style={layout.shrink}>
              {detail}
            </Text>
          </View>
        </View>
        <Button label="Navigate" icon="navigate" isCompact onPress={() => setIsNavigating(true)} />
      </View>
      <View style={[layout.row, styles.address]}>
        <Icon name="location-outline" size={18} color="textMuted" />
        <Text
          variant="secondary"
          color={location.address ? 'text' : 'textMuted'}
          selectable
          style={layout.fill}
        >
          {location.address || 'No address yet'}
        </Text>
      </View>
      <View style={[layout.row, styles.coordinates]}>
        <Icon name="compass-outline" size={18} color="textMuted" />
        <Text variant="secondary" selectable style={layout.fill}>
          {formatCoordinates(location)}
        </Text>
        <IconButton
          label="Copy coordinates"
          icon="copy-outline"
          iconSize={18}
          onPress={() => copyCoordinates(location)}
        />
      </View>
      {isNavigating && <NavigateSheet location={location} onClose={() => setIsNavigating(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  address: { marginTop: 14, paddingLeft: 2 },
  coordinates: { marginRight: -spacing.sm, marginBottom: -spacing.md, paddingLeft: 2 },
});
