// Borough names and codes are real. Outlines, zones, places and postcodes are invented.
// `bounds` is [minX, minY, maxX, maxY] in local coordinates (see projection.mjs).

export const WESTMINSTER = {
  id: 'westminster',
  code: 'E09000033',
  name: 'Westminster',
  postcodeSector: 'WC2N 9',
  bounds: [-620, -520, 480, 660],
  zones: [
    { code: 'A', name: 'Aldermere', hours: 'Mon-Fri 8.30am-6.30pm', bounds: [-620, -138, 480, 148] },
    { code: 'B', name: 'Belcourt', hours: 'Mon-Fri 10am-12pm', bounds: [-620, -440, 480, -138] },
    { code: 'M', name: 'Marlstone', hours: 'Mon-Fri 10am-11am and 3pm-4pm', bounds: [60, 148, 480, 440] },
    { code: 'T', name: 'Thornleigh', hours: 'Mon-Sat 8.30am-6.30pm', bounds: [-620, 148, 60, 440] },
    {
      code: 'P',
      name: 'Pavilion',
      hours: 'Mon-Fri 8.30am-6.30pm',
      eventClause: ' and Kestlewood Stadium events',
      bounds: [-620, 440, 480, 660],
    },
  ],
};

export const BOROUGHS = [
  WESTMINSTER,
  {
    id: 'wandsworth',
    code: 'E09000032',
    name: 'Wandsworth',
    postcodeSector: 'SW8 9',
    bounds: [-620, -800, 480, -520],
    zones: [
      { code: 'F', name: 'Ferrymead', hours: 'Mon-Fri 9.30am-5.30pm', bounds: [-620, -800, 480, -520] },
    ],
  },
  {
    id: 'city-of-london',
    code: 'E09000001',
    name: 'City of London',
    postcodeSector: 'EC4Y 6',
    bounds: [480, -800, 800, 660],
    zones: [],
  },
];

export const PLACES = [
  { point: [0, -60], tags: { name: 'Aldermere', place: 'suburb' } },
  { point: [20, 88], tags: { name: 'Lavenby', place: 'neighbourhood' } },
  { point: [-55, -250], tags: { name: 'Belcourt', place: 'neighbourhood' } },
  { point: [280, 190], tags: { name: 'Marlstone', place: 'neighbourhood' } },
  { point: [-170, 330], tags: { name: 'Thornleigh Park', place: 'neighbourhood' } },
  { point: [-30, 460], tags: { name: 'Kestlewood', place: 'suburb' } },
  { point: [-330, 20], tags: { name: 'Harrowden Green', place: 'neighbourhood' } },
  { point: [-120, -440], tags: { name: 'Osier Meadow', place: 'neighbourhood' } },
  { point: [20, -610], tags: { name: 'Ferrymead', place: 'suburb' } },
  { point: [575, 180], tags: { name: 'Glovers Cross', place: 'neighbourhood' } },
  { point: [95, -125], tags: { name: 'Aldermere Central', railway: 'station' } },
  { point: [-350, 195], tags: { name: 'Harrowden Road', railway: 'station' } },
  { point: [80, 460], tags: { name: 'Kestlewood Stadium', railway: 'station' } },
  { point: [180, -580], tags: { name: 'Ferrymead Junction', railway: 'station' } },
];
