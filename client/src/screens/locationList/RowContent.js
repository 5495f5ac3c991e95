import { StyleSheet, Text as NativeText, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { splitByMatches } from '../../domain/filtering';
import { formatAddress } from '../../domain/formatting';
import { ControlFontScale, useIsLargeText } from '../../theme/fontScale';
import { layout } from '../../theme/layout';
import { colors, radii, spacing } from '../../theme/tokens';

const NUMBER_DISC_SIZE = 28;

function HighlightedText({ text, query, ...props }) {
  return (
    <Text numberOfLines={1} {...props}>
      {splitByMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} testID="filter-match" style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

export function RowContent({
  location,
  number,
  query,
  badge,
  distanceText,
  travelText,
  barFraction,
  isOutdated,
  isOrigin,
}) {
  const isStacked = useIsLargeText();
  const badgeElement = badge && <Badge label={badge} color={isOrigin ? 'primary' : 'accent'} />;
  const distanceElement = distanceText && (
    <View style={isStacked ? styles.stackedDistance : styles.distance}>
      <Text
        variant="figure"
        color={isOutdated ? 'textOutdated' : 'text'}
        numberOfLines={1}
        style={styles.figure}
      >
        {distanceText}
      </Text>
      {travelText !== '' && (
        <Text
          variant="caption"
          color={isOutdated ? 'textOutdated' : 'textMuted'}
          numberOfLines={1}
          style={styles.travel}
        >
          {travelText}
        </Text>
      )}
    </View>
  );

  return (
    <View style={layout.row}>
      <ControlFontScale>
        <View style={[styles.numberDisc, { backgroundColor: location.color }]}>
          <Text variant="number" color="onPrimary">
            {number}
          </Text>
        </View>
      </ControlFontScale>
      <View style={layout.fill}>
        <View style={layout.tightRow}>
          <HighlightedText variant="bodyStrong" text={location.name} query={query} style={layout.shrink} />
          {badgeElement}
        </View>
        <HighlightedText variant="caption" color="textMuted" text={formatAddress(location)} query={query} />
        {isStacked && distanceElement}
        {barFraction !== undefined && (
          <ProgressBar fraction={barFraction} height={3} color={location.color} style={styles.bar} />
        )}
      </View>
      {!isStacked && distanceElement}
      {isOrigin && <Icon name="flag" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  numberDisc: {
    minWidth: NUMBER_DISC_SIZE,
    height: NUMBER_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
  match: { backgroundColor: colors.highlight, color: colors.text },
  distance: { maxWidth: '48%', alignItems: 'flex-end' },
  stackedDistance: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  figure: { flexShrink: 0, maxWidth: '100%' },
  travel: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  // Every track has the same width, whatever the text beside it, so that the bars are comparable.
  bar: { width: 112, maxWidth: '100%', marginTop: 6 },
});
