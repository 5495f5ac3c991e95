import { formatCoordinates } from '../domain/formatting';
import { useActions, useServices } from '../store/AppContext';

export function useCopyCoordinates() {
  const { device } = useServices();
  const { showToast } = useActions();
  return (point) =>
    device.copyText(formatCoordinates(point)).then(
      () => showToast('Coordinates copied'),
      () => showToast('Couldn’t copy the coordinates.'),
    );
}
