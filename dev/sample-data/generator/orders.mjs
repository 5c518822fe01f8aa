import { WESTMINSTER } from './areas.mjs';
import {
  findAreaAt,
  getDistanceToLine,
  getLength,
  getParallelLine,
  getPointAt,
  sliceLine,
} from './geometry.mjs';
import { getOrderTypes, KERB_PATTERNS } from './orderTypes.mjs';

const KERB_DISTANCE_METRES = 3.5;
const JUNCTION_CLEARANCE_METRES = 8;
const SPACE_LENGTH_METRES = 5;
const GAP_METRES = 5;
const MIN_ORDER_LENGTH_METRES = 7;
const FIRST_ORDER_ID = 1001;
const FIRST_PAYMENT_CODE = 70100;

// Bays are longer away from the first screen, which keeps the file small.
const CENTRE_RADIUS_METRES = 260;
const CENTRAL_SPACE_COUNTS = [4, 6, 3, 5, 8, 4, 7];
const OUTER_SPACE_COUNTS = [9, 13, 7, 11, 15];
const CORNER_TYPES = ['doubleYellow', null, null, null, null];

function createCycle(values) {
  let index = 0;
  return () => values[index++ % values.length];
}

/** Splits both kerbs of `street` into the lines that are clear of its junctions. */
function listKerbLines(street, streets) {
  const otherLines = streets.filter((other) => other !== street).map((other) => other.line);
  const kerbLines = [];
  for (const distance of [KERB_DISTANCE_METRES, -KERB_DISTANCE_METRES]) {
    const kerb = getParallelLine(street.line, distance);
    const lastOffset = Math.floor(getLength(kerb));
    let startOffset = 0;
    for (let offset = 0; offset <= lastOffset; offset += 1) {
      const point = getPointAt(kerb, offset);
      const isClear = otherLines.every((line) => getDistanceToLine(point, line) > JUNCTION_CLEARANCE_METRES);
      if (isClear && offset < lastOffset) {
        continue;
      }
      if (offset - startOffset >= MIN_ORDER_LENGTH_METRES) {
        kerbLines.push(sliceLine(kerb, startOffset, offset));
      }
      startOffset = offset;
    }
  }
  return kerbLines;
}

function getLengthInZone(kerb, startOffset, zone) {
  const maxLength = Math.floor(getLength(kerb) - startOffset);
  let length = 0;
  while (length < maxLength && findAreaAt([zone], getPointAt(kerb, startOffset + length + 1))) {
    length += 1;
  }
  return length;
}

function fillKerbLine(kerb, { getNextType, getNextCornerType, getNextSpaceCount }) {
  const kerbLength = getLength(kerb);
  const orders = [];
  let offset = 0;
  while (kerbLength - offset >= MIN_ORDER_LENGTH_METRES) {
    const start = getPointAt(kerb, offset);
    const zone = findAreaAt(WESTMINSTER.zones, start);
    const availableLength = zone ? getLengthInZone(kerb, offset, zone) : 0;
    if (availableLength < MIN_ORDER_LENGTH_METRES) {
      offset += GAP_METRES;
      continue;
    }

    const cornerType = offset === 0 ? getNextCornerType() : null;
    const typeName = cornerType ?? getNextType();
    const type = getOrderTypes(zone)[typeName];
    const fullLength =
      type.lengthMetres ?? (type.spaceCount ?? getNextSpaceCount(start)) * SPACE_LENGTH_METRES;
    const length = Math.min(fullLength, availableLength);
    const spaceCount = type.lengthMetres ? undefined : Math.floor(length / SPACE_LENGTH_METRES);
    orders.push({ ...type, typeName, line: sliceLine(kerb, offset, offset + length), zone, spaceCount });
    offset += length + GAP_METRES;
  }
  return orders;
}

/**
 * Lays bays and lines along both kerbs of each street that has a `kerbPattern`, inside Westminster's zones.
 * @param {{ line: number[][], kerbPattern: string | null, tags: { name: string } }[]} streets
 * @returns {{ line: number[][], typeName: string, fields: Record<string, string | number | undefined> }[]}
 */
export function createOrders(streets) {
  const typeCycles = new Map(
    Object.entries(KERB_PATTERNS).map(([name, types]) => [name, createCycle(types)]),
  );
  const getNextCornerType = createCycle(CORNER_TYPES);
  const getNextCentralCount = createCycle(CENTRAL_SPACE_COUNTS);
  const getNextOuterCount = createCycle(OUTER_SPACE_COUNTS);
  const getNextSpaceCount = (point) =>
    Math.hypot(...point) < CENTRE_RADIUS_METRES ? getNextCentralCount() : getNextOuterCount();

  const orders = streets.flatMap((street, streetIndex) => {
    if (!street.kerbPattern) {
      return [];
    }
    const cycles = { getNextType: typeCycles.get(street.kerbPattern), getNextCornerType, getNextSpaceCount };
    return listKerbLines(street, streets)
      .flatMap((kerb) => fillKerbLine(kerb, cycles))
      .map((order) => ({ ...order, streetIndex }));
  });

  return orders.map(({ line, typeName, fields, tariff, zone, spaceCount, streetIndex }, orderIndex) => ({
    line,
    typeName,
    fields: {
      pm_id: FIRST_ORDER_ID + orderIndex,
      ...fields,
      street_name: streets[streetIndex].tags.name,
      zone_code: zone.code,
      no_of_spaces: spaceCount,
      tariff,
      pbp_code: tariff && FIRST_PAYMENT_CODE + streetIndex,
    },
  }));
}
