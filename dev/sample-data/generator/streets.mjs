// Every name is invented. Coordinates are local (see projection.mjs). A line overshoots the street at which
// it ends by a few metres, and streetNetwork.mjs trims it to the junction.

const TERTIARY = { highway: 'tertiary' };
const RED_ROUTE = { highway: 'trunk', operator: 'Transport for London' };
const PARTIAL_TAGS = { 'parking:left': 'lane' };
const FREE_TAGS = { 'parking:both': 'lane', 'parking:both:fee': 'no', 'parking:both:restriction': 'none' };
const NO_STOPPING_TAGS = { 'parking:both': 'no', 'parking:both:restriction': 'no_stopping' };

const CRESCENT_LINE =
  '-165,-108 -164,-130 -160,-147 -152,-163 -141,-177 -127,-190 -111,-200 -93,-207 -74,-212 -55,-213 ' +
  '-36,-212 -17,-207 1,-200 17,-190 31,-177 42,-163 50,-147 54,-130 55,-108';
const HIGH_STREET_LINE = '-560,-175 -400,-135 -200,-112 0,-118 180,-100 330,-50 480,25 720,120';

/** Columns: name, centre line, key of KERB_PATTERNS (null for no orders), OSM tags. */
const STREET_ROWS = [
  ['Aldermere High Street', HIGH_STREET_LINE, 'shopping', { highway: 'primary' }],
  ['Great Harrowden Road', '-540,-380 -480,-155 -410,60 -335,260 -250,470 -205,630', null, RED_ROUTE],
  ['Marlstone Road', '-380,172 -110,220 150,225 330,262 480,305 720,350', 'mixed', TERTIARY],
  ['Thornleigh Road', '-112,-122 -110,220 -128,400 -120,630', 'residential', TERTIARY],

  ['Lavenby Square', '-30,50 70,50', 'residential'],
  ['Lavenby Square', '70,50 70,125', 'residential'],
  ['Lavenby Square', '70,125 -30,125', 'residential'],
  ['Lavenby Square', '-30,125 -30,50', 'residential'],
  ['Lavenby Street', '20,-122 20,55', 'mixed'],
  ['Upper Lavenby Street', '20,120 20,230', 'residential'],
  ['Fenwright Street', '-452,-50 -210,-24 -110,-18 150,-18 262,2', 'mixed'],
  ['Corvin Place', '-118,88 -25,88', 'residential'],
  ['Tolliver Street', '65,88 150,88 250,104 480,175 700,232', 'residential'],
  ['Ashgrave Street', '150,-110 150,232', 'residential'],
  ['Saddlewick Mews', '-118,-68 -12,-68', null],
  ['Coachwright Mews', '14,176 156,176', null],
  ['Pennyroyal Yard', '92,-12 92,-66', null],

  ['Wexcombe Road', '-198,-120 -228,208', 'residential'],
  ['Ellery Grove', '-290,-130 -312,192', 'residential'],
  ['Brindlow Terrace', '-414,68 -210,96', 'residential'],
  ['Hartsmere Mews', '-225,150 -145,156', null],
  ['Dunmarsh Street', '-378,-140 -386,-36', 'residential'],

  ['Calloway Road', '272,-78 250,20 228,250', 'residential'],
  ['St Aldhelm and All Angels Almshouses Approach', '368,-40 338,130 322,268', 'mixed'],
  ['Orrery Street', '452,2 428,160 410,292', 'residential'],

  ['Kestlewood Avenue', '86,216 100,320 62,440 30,560', 'residential', TERTIARY],
  ['Averill Gardens', '-334,280 -118,300 100,316 215,345', 'residential'],
  ['Northiam Villas', '-292,384 -127,388 75,400 190,428', 'residential'],
  ['Sorrel Hill', '236,234 208,345 160,490', 'residential'],
  ['Pavilion Rise', '-254,478 -125,476 55,480', 'residential'],
  ['Turnstile Lane', '-236,556 38,552', null],

  ['Belcourt Crescent', CRESCENT_LINE, 'residential'],
  ['Quillon Road', '-55,-206 -58,-380 -40,-520 -45,-740', 'residential'],
  ['Harbledon Road', '-516,-254 -250,-278 -55,-292 150,-268 345,-205', 'residential', TERTIARY],
  ['Maltby Vale', '-256,-110 -244,-280 -215,-478', 'residential'],
  ['Oakhanger Street', '-372,-124 -352,-360', 'residential'],
  ['Sedgemoor Lane', '128,-98 146,-268 170,-470 160,-740', 'residential'],
  ['Ferrars Street', '246,-70 288,-232', 'residential'],
  ['Larkhaven Street', '130,-190 275,-152', 'residential'],
  ['Winslade Terrace', '-360,-350 -58,-378 166,-356', 'residential'],
  ['Tanyard Close', '-244,-198 -330,-204', null],
  ['Cobbold Row', '48,-272 62,-470', 'residential'],
  ['Osier Meadow Road', '-224,-468 -38,-470', null, FREE_TAGS],
  ['Withybed Lane', '-54,-470 176,-456', null, PARTIAL_TAGS],
  ['Depot Approach', '162,-490 290,-470', null, NO_STOPPING_TAGS],

  ['Ferrymead Road', '-220,-575 -42,-565 300,-560', null],
  ['Bargate Street', '-220,-660 300,-645', null],
  ['Lighterman Grove', '60,-556 56,-740', null],
  ['Eelbrook Rise', '-140,-562 -150,-740', null],

  ['Scrivener Lane', '545,42 518,320', null],
  ['Glovers Hill', '635,78 612,338', null],
  ['Tallow Court', '528,128 632,152', null],
];

function parseLine(lineText) {
  return lineText.split(' ').map((pointText) => pointText.split(',').map(Number));
}

export const STREETS = STREET_ROWS.map(([name, lineText, kerbPattern, tags]) => ({
  line: parseLine(lineText),
  kerbPattern,
  tags: { highway: 'residential', name, ...tags },
}));
