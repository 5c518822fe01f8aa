import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { test } from 'node:test';
import { readGmlFeatures } from '../../../src/import/readers/gml.js';
import { collectItems, writeTemporaryFile } from '../support/files.js';
import { parseLine, wrapGml } from '../support/inputs.js';

const POS_LIST = '<gml:posList>530000 180000 530010 180005</gml:posList>';
const MEMBER = `<gml:featureMember><ms:ordersl gml:id="ordersl.7">
  <ms:msGeometry><gml:LineString srsName="EPSG:27700">${POS_LIST}</gml:LineString></ms:msGeometry>
  <ms:pm_id>007</ms:pm_id>
  <ms:tariff>£2 &amp; up</ms:tariff>
  <ms:zone_code/>
</ms:ordersl></gml:featureMember>`;
const GML = wrapGml(MEMBER);

const EXPECTED_FEATURE = {
  properties: { pm_id: '007', tariff: '£2 & up', zone_code: '' },
  geometry: { type: 'MultiLineString', coordinates: [parseLine('530000 180000, 530010 180005')] },
  srid: 27700,
  location: 'feature 1',
};

function readFeatures(contents) {
  return collectItems(readGmlFeatures(writeTemporaryFile('orders.gml', contents)));
}

for (const [name, contents] of Object.entries({
  'a single feature': GML,
  'a byte order mark': `\uFEFF${GML}`,
  'CRLF line ends': GML.replaceAll('\n', '\r\n'),
  'other namespace prefixes': GML.replaceAll('ms:', 'parkmap:').replaceAll('gml:', 'g:'),
  'no namespace prefixes': GML.replace(/(<\/?)\w+:/g, '$1'),
  'upper-case field names': GML.replaceAll('pm_id', 'PM_ID'),
  'a declared ISO-8859-1 encoding': Buffer.from(GML.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
  'a character reference': GML.replace('£', '&#163;'),
  'a CDATA section': GML.replace('£2 &amp; up', '<![CDATA[£2 & up]]>'),
  'a feature in a comment': wrapGml(`<!-- ${MEMBER} -->${MEMBER}`),
  'a featureMembers element': GML.replaceAll('featureMember', 'featureMembers'),
  'a nested collection': wrapGml(
    `<wfs:member><wfs:FeatureCollection>${MEMBER}</wfs:FeatureCollection></wfs:member>`,
  ),
  'srsName only on the envelope': wrapGml(
    `<gml:boundedBy><gml:Envelope srsName="EPSG:27700"/></gml:boundedBy>${MEMBER.replace(' srsName="EPSG:27700"', '')}`,
  ),
  'pos elements': GML.replace(POS_LIST, '<gml:pos>530000 180000</gml:pos><gml:pos>530010 180005</gml:pos>'),
  heights: GML.replace(
    POS_LIST,
    '<gml:posList srsDimension="3">530000 180000 9 530010 180005 9</gml:posList>',
  ),
  'a curve': GML.replaceAll('LineString', 'Curve').replace(
    POS_LIST,
    `<gml:segments><gml:LineStringSegment>${POS_LIST}</gml:LineStringSegment></gml:segments>`,
  ),
})) {
  test(`reads GML with ${name}`, async () => {
    assert.deepEqual(await readFeatures(contents), [EXPECTED_FEATURE]);
  });
}

for (const posList of ['-0.14 51.53 0.01 51.54', '51.53 -0.14 51.54 0.01']) {
  test(`reads EPSG:4326 positions ${posList} as longitude first`, async () => {
    const gml = GML.replace('27700', '4326').replace(POS_LIST, `<gml:posList>${posList}</gml:posList>`);

    const [feature] = await readFeatures(gml);

    assert.deepEqual(feature.geometry.coordinates, [parseLine('-0.14 51.53, 0.01 51.54')]);
  });
}

test('reads features that span the chunks of a large file', async () => {
  const expectedFeatures = Array.from({ length: 2000 }, (_, index) => ({
    ...EXPECTED_FEATURE,
    location: `feature ${index + 1}`,
  }));

  assert.deepEqual(await readFeatures(wrapGml(MEMBER.repeat(2000))), expectedFeatures);
});

for (const [name, contents, expectedMessage] of [
  ['an empty file', '', /orders\.gml: the file is empty/],
  ['a file cut between features', GML.replace('</wfs:FeatureCollection>', ''), /truncated/],
  ['a file cut inside a tag', GML.slice(0, -10), /truncated/],
  ['mismatched tags', GML.replace('</ms:pm_id>', '</ms:id>'), /expected <\/ms:pm_id>, found <\/ms:id>/],
  ["a server's error report", '<ows:ExceptionReport/>', /root element is <ows:ExceptionReport>/],
  ['entity declarations', GML.replace('\n', '<!DOCTYPE a [<!ENTITY b "c"><!ENTITY d "&b;&b;">]>'), /DOCTYPE/],
  ['deep nesting', wrapGml('<a>'.repeat(100)), /limit of 50 levels/],
  ['an oversized feature', GML.replace('007', '7'.repeat(6_000_000)), /limit of 5000000 characters/],
  ['bytes that contradict the declared encoding', Buffer.from(GML, 'latin1'), /utf-8/],
  ['another coordinate system', GML.replace('27700', '3857'), /"EPSG:3857" is not supported/],
  [
    'no coordinate system',
    GML.replace(' srsName="EPSG:27700"', ''),
    /feature 1: the geometry has no srsName/,
  ],
  ['half a position', GML.replace(' 180005', ''), /3 values for srsDimension 2/],
  ['a position that is not numeric', GML.replace('180005', 'north'), /"530010 north" is not a position/],
]) {
  test(`refuses ${name}`, async () => {
    await assert.rejects(readFeatures(contents), { name: 'FileError', message: expectedMessage });
  });
}

test('refuses an oversized file before it reads a feature', async () => {
  const filePath = writeTemporaryFile('orders.gml', GML);
  truncateSync(filePath, 1_000_000_001);

  await assert.rejects(readGmlFeatures(filePath).next(), /1001 MB exceeds the limit of 1000 MB/);
});
