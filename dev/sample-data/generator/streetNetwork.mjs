import { findIntersectionOffsets, getLength, getPointAt, listEdges, sliceLine } from './geometry.mjs';

const MAX_OVERSHOOT_METRES = 20;

function connectStreet(street, streets) {
  const { line } = street;
  const length = getLength(line);
  const junctionOffsets = streets
    .filter((other) => other !== street)
    .flatMap((other) => findIntersectionOffsets(line, other.line));
  const startOffset = junctionOffsets.find((offset) => offset < MAX_OVERSHOOT_METRES) ?? 0;
  const endOffset = junctionOffsets.find((offset) => offset > length - MAX_OVERSHOOT_METRES) ?? length;

  const nodes = [...listEdges(line).map((edge) => edge.offset), length, ...junctionOffsets]
    .filter((offset) => offset >= startOffset && offset <= endOffset)
    .sort((first, second) => first - second)
    .map((offset) => getPointAt(line, offset));
  return { ...street, line: sliceLine(line, startOffset, endOffset), nodes };
}

/**
 * Trims each street's `line` to its end junctions, and adds `nodes`: its vertices and junctions in order.
 * @template {{ line: number[][] }} Street
 * @param {Street[]} streets
 * @returns {(Street & { nodes: number[][] })[]}
 */
export function connectStreets(streets) {
  return streets.map((street) => connectStreet(street, streets));
}
