import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CopyToGroupSheet } from '../../components/CopyToGroupSheet';
import { Dialog } from '../../components/Dialog';
import { useDeleteLocation } from '../../components/useDeleteLocation';
import { layout } from '../../theme/layout';

export function LocationActions({ location, handleSubmit, onDeleted }) {
  const deleteLocation = useDeleteLocation();
  const [valuesToCopy, setValuesToCopy] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    deleteLocation(location, onDeleted);
  }

  return (
    <View style={layout.wrappingRow}>
      <Button
        label="Copy to group"
        icon="copy-outline"
        variant="outlined"
        onPress={() => handleSubmit((values) => setValuesToCopy(values))()}
        style={layout.grow}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
        style={layout.grow}
      />
      {valuesToCopy && (
        <CopyToGroupSheet location={location} values={valuesToCopy} onClose={() => setValuesToCopy(null)} />
      )}
      {isConfirming && (
        <Dialog
          title="Delete this location?"
          message={`“${location.name}” and its notes will be removed from this group.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
