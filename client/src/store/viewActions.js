import { selectMeasurement } from './selectors';

/** Actions on what is shown. They report their own failures and never reject. */
export function createViewActions(store, database, runAction) {
  function updateSettings(values) {
    return runAction(() =>
      database.commitOptimistically(({ settings }) => ({ settings: { ...settings, ...values } })),
    );
  }

  /** Makes the group active and frames its locations. */
  async function showGroup(groupId) {
    if (groupId !== store.getState().settings.activeGroupId) await updateSettings({ activeGroupId: groupId });
    store.setState({ selectedLocationId: null, listQuery: '', cameraRequest: {} });
  }

  /** Selects a location and zooms to it. A full-height list is lowered to uncover it. */
  function focusLocation(locationId) {
    store.setState(({ listPosition }) => ({
      selectedLocationId: locationId,
      cameraRequest: { locationId },
      listPosition: listPosition === 'full' ? 'half' : listPosition,
    }));
  }

  /** @param {'closed' | 'half' | 'full'} listPosition */
  function setListPosition(listPosition) {
    store.setState(listPosition === 'closed' ? { listPosition, listQuery: '' } : { listPosition });
  }

  /** Freezes the group's distances, and therefore its order, until `releaseDistances`. */
  function holdDistances(groupId) {
    store.setState((state) => ({ hold: { groupId, measurement: selectMeasurement(state, groupId) } }));
  }

  return {
    updateSettings,
    showGroup,
    focusLocation,
    holdDistances,
    releaseDistances: () => store.setState({ hold: null }),
    selectLocation: (selectedLocationId) => store.setState({ selectedLocationId }),
    setListPosition,
    setListQuery: (listQuery) => store.setState({ listQuery }),
    /** Road distances are refreshed for this group instead of the active one; null ends that. */
    setExportGroup: (exportGroupId) => store.setState({ exportGroupId }),
    dismissLoadProblem: () => store.setState({ loadProblem: null }),
  };
}
