import { useActions, useSelector } from '../store/AppContext';
import { selectDistanceStatus } from '../store/selectors';
import { Banner } from './Banner';

/** Says why the group's distances are missing or approximate. Renders nothing while they are neither. */
export function DistanceBanner({ groupId, style }) {
  const status = useSelector(selectDistanceStatus, groupId);
  const { enableLocation, retryDistances, showToast } = useActions();
  const straightLineProps = { icon: 'cloud-offline-outline', message: 'Showing straight-line distances' };
  const bannerProps = {
    permissionNeeded: {
      icon: 'navigate-outline',
      message: 'Enable location to see distances',
      actionLabel: 'Enable',
      onAction: enableLocation,
    },
    locating: { icon: 'locate-outline', message: 'Finding your location…' },
    failed: { ...straightLineProps, actionLabel: 'Retry', onAction: retryDistances },
    offline: {
      ...straightLineProps,
      actionLabel: 'Retry',
      onAction: () => showToast('You’re offline. Road distances return when you reconnect.'),
    },
  }[status];
  return bannerProps ? <Banner {...bannerProps} style={style} /> : null;
}
