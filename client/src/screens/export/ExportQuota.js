import { Banner } from '../../components/Banner';
import { QuotaMeter } from '../../components/QuotaMeter';
import { FREE_LIMITS, getRemainingCount } from '../../domain/limits';
import { useActions, useSelector } from '../../store/AppContext';

/** The free version's export counter, with a way to unlock once it is used up. Renders nothing when unlocked. */
export function ExportQuota() {
  const remainingCount = useSelector(getRemainingCount, 'exports');
  const { openUpgrade } = useActions();
  if (remainingCount === Infinity) return null;

  const usedCount = FREE_LIMITS.exports - remainingCount;
  return (
    <>
      <QuotaMeter
        label="Free exports used"
        valueText={`${usedCount} of ${FREE_LIMITS.exports}`}
        usedFraction={usedCount / FREE_LIMITS.exports}
      />
      {remainingCount === 0 && (
        <Banner
          icon="lock-closed-outline"
          message="No free exports left"
          actionLabel="Unlock"
          onAction={() => openUpgrade({ quota: 'exports' })}
        />
      )}
    </>
  );
}
