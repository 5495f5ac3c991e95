import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useActions } from '../../store/AppContext';
import { layout } from '../../theme/layout';

export function EmptyGroupNotice({ groupId }) {
  const navigation = useNavigation();
  const { showGroup } = useActions();

  async function openGroupOnMap() {
    await showGroup(groupId);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  return (
    <View style={layout.card}>
      <EmptyState
        icon="map-outline"
        title="Nothing to export yet"
        message="Add a location, or choose another group."
      >
        <Button label="Go to the map" variant="outlined" onPress={openGroupOnMap} />
      </EmptyState>
    </View>
  );
}
