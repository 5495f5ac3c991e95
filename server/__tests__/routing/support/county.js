// An invented county for the cases that the town is too small for: Valhalla treats a road as connected only if
// it leads to 50 junctions.
const GRID_SIZE = 9;
const GRID_STEP_DEGREES = 0.002;

const COUNTY = {
  /** The south-west corner of a grid of streets, 220 m apart. */
  gridCorner: { lat: 10.1, lng: 10.1 },
  /** On the grid's southern street, 330 m east of the corner. */
  gridStreet: { lat: 10.1, lng: 10.103 },
  /** On a road that joins no other, 330 m west of the grid's western street and 330 m north of the corner. */
  disconnectedRoad: { lat: 10.103, lng: 10.097 },
  /** The corner of a second grid, which only a destination-only road connects to the first. */
  beyondDestinationOnlyRoad: { lat: 10.1, lng: 10.13 },
  /** The north-west corner of a third grid, which a car can enter only after turning round at a bollard. */
  beyondUTurn: { lat: 10.095, lng: 10.104 },
  /** The end of a straight road, 33 km north of the corner. */
  endOfHighway: { lat: 10.4, lng: 10.1 },
  /** On a road 110 km away, in tiles that do not touch the others. */
  otherLandMass: { lat: 11.1, lng: 10.1 },
  /** On a road 1,100 km away. */
  otherCountry: { lat: 20.1, lng: 10.1 },
};

/** The county in osmium's OPL format. */
function buildCountyOpl() {
  const nodeIds = new Map();
  const lines = [];
  let wayCount = 0;

  function addNode([lat, lng], tags = '') {
    const position = `x${lng.toFixed(6)} y${lat.toFixed(6)}`;
    if (!nodeIds.has(position)) {
      nodeIds.set(position, `n${nodeIds.size + 1}`);
      lines.push(`${nodeIds.get(position)} v1 T${tags} ${position}`);
    }
    return nodeIds.get(position);
  }

  function addRoad(from, to, tags = 'highway=residential') {
    wayCount += 1;
    lines.push(`w${wayCount} v1 T${tags} N${addNode(from)},${addNode(to)}`);
    return `w${wayCount}`;
  }

  function addGrid({ lat, lng }) {
    const getJunction = (row, column) => [lat + row * GRID_STEP_DEGREES, lng + column * GRID_STEP_DEGREES];
    for (let street = 0; street < GRID_SIZE; street += 1) {
      for (let block = 1; block < GRID_SIZE; block += 1) {
        addRoad(getJunction(street, block - 1), getJunction(street, block));
        addRoad(getJunction(block - 1, street), getJunction(block, street));
      }
    }
  }

  function addIsolatedRoad({ lat, lng }) {
    addRoad([lat - 0.0005, lng], [lat + 0.0005, lng]);
  }

  addGrid(COUNTY.gridCorner);
  addGrid(COUNTY.beyondDestinationOnlyRoad);
  addRoad([10.1, 10.116], [10.1, 10.13], 'highway=residential,motor_vehicle=destination');
  addRoad([10.116, 10.1], [10.4, 10.1], 'highway=primary');
  [COUNTY.disconnectedRoad, COUNTY.otherLandMass, COUNTY.otherCountry].forEach(addIsolatedRoad);

  const junction = [10.095, 10.1];
  const bollard = [10.093, 10.1];
  addNode(bollard, 'barrier=bollard');
  const approachId = addRoad([10.1, 10.1], junction);
  addRoad(junction, bollard);
  addRoad(bollard, [10.091, 10.1]);
  const sideStreetId = addRoad(junction, [10.095, 10.104]);
  addGrid({ lat: 10.079, lng: 10.104 });
  lines.push(
    `r1 v1 Ttype=restriction,restriction=no_left_turn M${approachId}@from,${addNode(junction)}@via,${sideStreetId}@to`,
  );

  return `${lines.join('\n')}\n`;
}

module.exports = { COUNTY, buildCountyOpl };
