import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { formatCoordinates } from '../domain/formatting';
import { useActions, useSelector, useServices } from '../store/AppContext';
import { colors, spacing } from '../theme/tokens';
import { Sheet } from './Sheet';
import { SheetOption } from './SheetOption';
import { useCopyCoordinates } from './useCopyCoordinates';

/** Hands `location` to one of the installed maps apps, or offers to copy its coordinates. */
export function NavigateSheet({ location, onClose }) {
  const { mapsApps } = useServices();
  const { showToast } = useActions();
  const origin = useSelector((state) => state.userPosition);
  const mode = useSelector((state) => state.settings.distanceMode);
  const copyCoordinates = useCopyCoordinates();
  const [installedApps, setInstalledApps] = useState(null);
  const hasNoApps = installedApps?.length === 0;

  useEffect(() => {
    mapsApps.listInstalledApps().then(setInstalledApps);
  }, [mapsApps]);

  function openApp(app) {
    onClose();
    mapsApps
      .openDirections(app.id, { destination: location, origin, mode })
      .catch(() => showToast(`Couldn’t open ${app.name}.`));
  }

  function handleCopy() {
    onClose();
    copyCoordinates(location);
  }

  return (
    <Sheet
      title={hasNoApps ? 'No maps app found' : 'Navigate with'}
      subtitle={hasNoApps ? 'Copy the coordinates to use them elsewhere.' : location.name}
      onClose={onClose}
    >
      {installedApps === null && (
        <ActivityIndicator aria-label="Looking for maps apps" color={colors.primary} style={styles.spinner} />
      )}
      {installedApps?.map((app) => (
        <SheetOption key={app.id} label={app.name} icon="navigate-outline" onPress={() => openApp(app)} />
      ))}
      {hasNoApps && (
        <SheetOption
          label="Copy coordinates"
          detail={formatCoordinates(location)}
          icon="copy-outline"
          onPress={handleCopy}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg } });
