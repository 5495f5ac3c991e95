const BATCH_SIZE = 24;

function splitIntoBatches(locations) {
  return Array.from({ length: Math.ceil(locations.length / BATCH_SIZE) }, (_, index) =>
    locations.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/**
 * Splits `locations`, which are sorted nearest first, into batches in request order. Retries alternate with first
 * attempts and go fewest failures first, so that a batch that always fails never blocks another.
 *
 * @param {Map<string, number>} failureCountsById Has an entry for each location whose last request failed.
 */
export function planBatches(locations, failureCountsById) {
  const firstAttempts = splitIntoBatches(locations.filter(({ id }) => !failureCountsById.has(id)));
  const retries = splitIntoBatches(
    locations
      .filter(({ id }) => failureCountsById.has(id))
      .sort((first, second) => failureCountsById.get(first.id) - failureCountsById.get(second.id)),
  );
  return [
    ...retries.flatMap((retry, index) => [retry, ...firstAttempts.slice(index, index + 1)]),
    ...firstAttempts.slice(retries.length),
  ];
}
