import { Keyboard, StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { formatInteger } from '../../domain/formatting';
import { useActions } from '../../store/AppContext';
import { spacing } from '../../theme/tokens';
import { LocationOption } from './LocationOption';

const MAX_SHOWN_COUNT = 5;

/** Lists the first of the filter's matches in other groups. A tap shows one in its group. */
export function OtherGroupMatches({ locations }) {
  const { showGroup, focusLocation } = useActions();
  if (locations.length === 0) return null;

  async function showLocation({ id, groupId }) {
    Keyboard.dismiss();
    await showGroup(groupId);
    focusLocation(id);
  }

  return (
    <>
      <Text variant="label" color="textMuted" role="heading" style={styles.heading}>
        {formatInteger(locations.length)} in other groups
      </Text>
      {locations.slice(0, MAX_SHOWN_COUNT).map((location) => (
        <LocationOption key={location.id} location={location} onPress={() => showLocation(location)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ heading: { padding: spacing.lg, paddingBottom: spacing.xs } });
