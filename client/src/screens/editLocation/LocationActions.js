import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CopyToGroupSheet } from '../../components/CopyToGroupSheet';
import { Dialog } from '../../components/Dialog';
import { useDeleteLocation } from '../../components/useDeleteLocation';
import { layout } from '../../theme/layout';

export function LocationActions({ location, onDeleted }) {
  const deleteLocation = useDeleteLocation();
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);

  function confirmDeletion() {
    closeOverlay();
    deleteLocation(location, onDeleted);
  }

  return (
    <View style={layout.wrappingRow}>
      <Button
        label="Copy to group"
        icon="copy-outline"
        variant="outlined"
        onPress={() => setOpenOverlay('copy')}
        style={layout.grow}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="danger"
        onPress={() => setOpenOverlay('delete')}
        style={layout.grow}
      />
      {openOverlay === 'copy' && <CopyToGroupSheet location={location} onClose={closeOverlay} />}
      {openOverlay === 'delete' && (
        <Dialog
          title="Delete this location?"
          message={`“${location.name}” and its notes will be removed from this group.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={closeOverlay}
        />
      )}
    </View>
  );
}
