import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SheetOption } from '../../components/SheetOption';
import { formatAddress } from '../../domain/formatting';
import { useSelector } from '../../store/AppContext';
import { selectActiveGroupId } from '../../store/selectors';
import { radii } from '../../theme/tokens';

function selectGroupPrefix(state, groupId) {
  return groupId === selectActiveGroupId(state) ? '' : `${state.groups.get(groupId)?.name} · `;
}

/** A location as a row of a sheet, with its group's name unless that is active. Other props go to SheetOption. */
export function LocationOption({ location, ...props }) {
  const groupPrefix = useSelector(selectGroupPrefix, location.groupId);
  return (
    <SheetOption
      label={location.name}
      detail={groupPrefix + formatAddress(location)}
      leading={
        <View style={[styles.disc, { backgroundColor: location.color }]}>
          <Icon name="location" size={18} color="onPrimary" />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
