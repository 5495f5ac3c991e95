import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { formatAddress, formatCoordinates } from '../../domain/formatting';
import { useSelector } from '../../store/AppContext';
import { ControlFontScale } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

function describePin(place, { isDraggable, isLoading, isOnline }) {
  const title = isLoading ? 'Finding the address…' : formatAddress(place);
  if (!isOnline && place.address === '') return { title, detail: 'Offline: address added later' };
  return { title, detail: isDraggable ? 'Drag the map to move the pin' : formatCoordinates(place) };
}

function describeSearchResult(place) {
  const warning =
    place.unmappedNumber && `No. ${place.unmappedNumber} isn’t on the map. This is only the street.`;
  return { title: place.name, detail: warning ?? formatAddress(place) };
}

/** Names the place under the pin and saves it. */
export function PlaceCard({ place, isDraggable, isLoading, onSave, onAdjust }) {
  const isOnline = useSelector((state) => state.isOnline);
  const isPin = place.sourceType === 'pin';
  const { title, detail } = isPin
    ? describePin(place, { isDraggable, isLoading, isOnline })
    : describeSearchResult(place);
  return (
    <ControlFontScale>
      <View style={[layout.floatingCard, styles.card]}>
        <View style={layout.row}>
          <IconDisc icon={isPin ? 'pin' : 'location-outline'} />
          <View style={layout.fill} aria-live="polite">
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color={place.unmappedNumber ? 'danger' : 'textMuted'} numberOfLines={2}>
              {detail}
            </Text>
          </View>
        </View>
        <View style={layout.row}>
          {place.unmappedNumber && (
            <Button label="Move pin" variant="outlined" onPress={onAdjust} style={layout.grow} />
          )}
          <Button label="Save" onPress={onSave} style={layout.grow} />
        </View>
      </View>
    </ControlFontScale>
  );
}

const styles = StyleSheet.create({ card: { gap: 14, padding: spacing.lg } });
