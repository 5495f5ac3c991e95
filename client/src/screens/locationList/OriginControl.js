import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount, formatInteger } from '../../domain/formatting';
import { useSelector } from '../../store/AppContext';
import { selectActiveGroup, selectGroupLocations, selectOriginLocation } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { OriginSheet } from './OriginSheet';

/** The list's title: the group, its count and what distances are measured from, which a tap changes. */
export function OriginControl({ groupId, matchCount }) {
  const { name } = useSelector(selectActiveGroup);
  const locationCount = useSelector(selectGroupLocations, groupId).length;
  const originName = useSelector(selectOriginLocation, groupId)?.name ?? 'my location';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countText =
    matchCount === locationCount
      ? formatCount(locationCount, 'location')
      : `${formatInteger(matchCount)} of ${formatInteger(locationCount)}`;

  return (
    <>
      <Touchable
        label={`${name}, ${countText} from ${originName}. Change starting point`}
        onPress={() => setIsSheetOpen(true)}
        style={layout.fill}
      >
        <Text variant="subheading" numberOfLines={1}>
          {name}
        </Text>
        <View style={styles.subtitle}>
          <Text variant="caption" color="textMuted">
            {countText}
          </Text>
          <View style={styles.origin}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={layout.shrink}>
              from{' '}
              <Text variant="label" color="primary">
                {originName}
              </Text>
            </Text>
            <Icon name="chevron-down" size={14} />
          </View>
        </View>
      </Touchable>
      {isSheetOpen && <OriginSheet groupId={groupId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  origin: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
});
