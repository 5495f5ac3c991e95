import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useBackHandler } from '../../components/useBackHandler';
import { filterLocations } from '../../domain/filtering';
import { useActions, useSelector } from '../../store/AppContext';
import { selectSortedLocations } from '../../store/selectors';
import { DraggableSheet } from './DraggableSheet';
import { ListBody } from './ListBody';
import { ListHeader } from './ListHeader';

export function LocationListSheet({ groupId, heights }) {
  const position = useSelector((state) => state.listPosition);
  const { setListPosition, setListQuery } = useActions();
  const query = useSelector((state) => state.listQuery);
  const sortedLocations = useSelector(selectSortedLocations, groupId);
  // The field shows a keystroke at once, and the rows follow in a render that the next keystroke can interrupt.
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterLocations(sortedLocations, deferredQuery),
    [sortedLocations, deferredQuery],
  );

  function changePosition(nextPosition) {
    if (nextPosition !== 'full') Keyboard.dismiss();
    setListPosition(nextPosition);
  }

  useBackHandler(() => changePosition('closed'), useIsFocused());

  return (
    <DraggableSheet
      heights={heights}
      position={position}
      onPositionChange={changePosition}
      header={
        <ListHeader
          groupId={groupId}
          matchCount={matches.length}
          query={query}
          onQueryChange={setListQuery}
        />
      }
    >
      <ListBody groupId={groupId} locations={matches} query={deferredQuery} />
    </DraggableSheet>
  );
}
