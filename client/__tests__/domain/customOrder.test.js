import * as fc from 'fast-check';

import { moveInCustomOrder } from '../../src/domain/customOrder';
import { sortLocations } from '../../src/domain/sorting';
import { buildLocation, PROPERTY_OPTIONS } from '../support/records';

const moveArbitrary = fc
  .tuple(fc.array(fc.integer({ min: -5, max: 12 }), { minLength: 1 }), fc.nat(), fc.nat())
  .map(([orders, fromSeed, toSeed]) => {
    const records = orders.map((customOrder, index) => buildLocation({ id: `id-${index}`, customOrder }));
    const locations = sortLocations(records, 'custom');
    return { locations, movedId: locations[fromSeed % orders.length].id, toIndex: toSeed % orders.length };
  });

function getOrderAfterWrites(locations, writes) {
  const records = new Map([...locations, ...writes].map((location) => [location.id, location]));
  return sortLocations([...records.values()], 'custom').map(({ id }) => id);
}

test('a move puts the location at the target index', () => {
  fc.assert(
    fc.property(moveArbitrary, ({ locations, movedId, toIndex }) => {
      const otherIds = locations.map(({ id }) => id).filter((id) => id !== movedId);
      const writes = moveInCustomOrder(locations, movedId, toIndex);
      expect(getOrderAfterWrites(locations, writes)).toEqual(otherIds.toSpliced(toIndex, 0, movedId));
    }),
    PROPERTY_OPTIONS,
  );
});

test('an interrupted move keeps the order of the other locations', () => {
  fc.assert(
    fc.property(moveArbitrary, fc.nat(10), ({ locations, movedId, toIndex }, writeCount) => {
      const writes = moveInCustomOrder(locations, movedId, toIndex).slice(0, writeCount);
      const getOtherIds = (ids) => ids.filter((id) => id !== movedId);
      expect(getOtherIds(getOrderAfterWrites(locations, writes))).toEqual(
        getOtherIds(locations.map(({ id }) => id)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a move into a gap rewrites one record', () => {
  const locations = [1024, 2048, 3072].map((customOrder) =>
    buildLocation({ id: `${customOrder}`, customOrder }),
  );
  expect(moveInCustomOrder(locations, '3072', 1)).toHaveLength(1);
});
