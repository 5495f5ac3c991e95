import { Sheet } from '../../components/Sheet';
import { SheetOption } from '../../components/SheetOption';
import { formatAddress } from '../../domain/formatting';
import { ROW_COMMANDS } from './useRowCommands';

export function RowActionsSheet({ location, onCommand, onClose }) {
  function runCommand(name) {
    onClose();
    onCommand(name, location);
  }

  return (
    <Sheet title={location.name} subtitle={formatAddress(location)} onClose={onClose}>
      {ROW_COMMANDS.map(({ name, ...option }) => (
        <SheetOption key={name} {...option} onPress={() => runCommand(name)} />
      ))}
    </Sheet>
  );
}
