import { formatCount } from '../domain/formatting';
import { useSelector } from '../store/AppContext';
import { selectGroupLocations } from '../store/selectors';
import { GroupThumbnail } from './GroupThumbnail';
import { SheetOption } from './SheetOption';

/** A group as a row of a sheet. Other props go to SheetOption. */
export function GroupOption({ group, ...props }) {
  const locations = useSelector(selectGroupLocations, group.id);
  return (
    <SheetOption
      label={group.name}
      detail={formatCount(locations.length, 'location')}
      leading={<GroupThumbnail locations={locations} size={40} />}
      {...props}
    />
  );
}
