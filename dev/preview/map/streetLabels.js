import { divIcon, LineUtil, marker } from 'leaflet';
import { ensurePane } from './overlays';

const CHARACTER_WIDTH_PIXELS = 4.5;
const MIN_SPACING_PIXELS = 70;
const STRAIGHTNESS_TOLERANCE_PIXELS = 3;
// Beside the road, so that the name does not hide the bays.
const OFFSET_PIXELS_AT_ZOOM_17 = 9;

function listStraightRuns(map, street) {
  const points = street.geometry.coordinates.map(([lng, lat]) => map.latLngToContainerPoint([lat, lng]));
  const vertices = LineUtil.simplify(points, STRAIGHTNESS_TOLERANCE_PIXELS);
  return vertices.slice(1).map((end, index) => {
    const start = vertices[index];
    return {
      name: street.street_name,
      length: start.distanceTo(end),
      centre: start.add(end).divideBy(2),
      angle: Math.atan((end.y - start.y) / (end.x - start.x)),
    };
  });
}

function createLabel(map, { name, centre, angle }, palette) {
  const offset = 8 + OFFSET_PIXELS_AT_ZOOM_17 * 2 ** (map.getZoom() - 17);
  const text = document.createElement('span');
  text.textContent = name;
  text.ariaHidden = 'true';
  text.style.color = palette.label;
  text.style.webkitTextStroke = `3px ${palette.land}`;
  text.style.transform = `translate(-50%, -50%) rotate(${angle}rad) translateY(${-offset}px)`;
  const icon = divIcon({ html: text, className: 'street-label', iconSize: [0, 0] });
  return marker(map.containerPointToLatLng(centre), {
    icon,
    pane: ensurePane(map, 1),
    interactive: false,
    keyboard: false,
  });
}

/**
 * Labels each street once, along its longest straight run in view.
 * @param {import('leaflet').Map} map
 * @param {import('../../../src/services/apiTypes').Segment[]} streets
 * @param {Record<string, string>} palette
 * @returns {import('leaflet').Marker[]}
 */
export function createStreetLabels(map, streets, palette) {
  const runs = streets
    .filter((street) => street.street_name)
    .flatMap((street) => listStraightRuns(map, street))
    .filter(({ name, length }) => length >= name.length * CHARACTER_WIDTH_PIXELS)
    .filter(({ centre }) => map.getBounds().contains(map.containerPointToLatLng(centre)))
    .sort((first, second) => second.length - first.length);

  const chosenRuns = [];
  for (const run of runs) {
    const hasConflict = chosenRuns.some(
      ({ name, centre }) => name === run.name || centre.distanceTo(run.centre) < MIN_SPACING_PIXELS,
    );
    if (!hasConflict) {
      chosenRuns.push(run);
    }
  }
  return chosenRuns.map((run) => createLabel(map, run, palette));
}
