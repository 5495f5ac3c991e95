import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAddress } from '../../domain/formatting';
import { useIsLargeText } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';

export function SearchResultRow({ place, isSaved, distanceText, onPress }) {
  const isStacked = useIsLargeText();
  const isPin = place.sourceType === 'pin';
  const name = isPin ? 'Pin at these coordinates' : place.name;
  const detail = place.unmappedNumber ? `Street only · ${place.address}` : formatAddress(place);
  const distanceElement = distanceText && (
    <Text variant="caption" color="textMuted">
      {distanceText}
    </Text>
  );
  return (
    <Touchable
      label={[name, detail, isSaved && 'Saved', distanceText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layout.row, styles.row]}
      pressedStyle={styles.pressed}
    >
      <IconDisc icon={isPin ? 'pin' : 'location-outline'} />
      <View style={[layout.row, styles.content]}>
        <View style={layout.fill}>
          <View style={layout.tightRow}>
            <Text variant="bodyStrong" numberOfLines={2} style={layout.shrink}>
              {name}
            </Text>
            {isSaved && <Badge label="Saved" color="textMuted" />}
          </View>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {detail}
          </Text>
          {isStacked && distanceElement}
        </View>
        {!isStacked && distanceElement}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg },
  pressed: { backgroundColor: colors.field },
  content: {
    flex: 1,
    paddingVertical: 15,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
