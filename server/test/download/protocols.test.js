import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { createCollection, startMockServer } from './mockServer.js';

const PAGE_SIZE = 2;

function selectPage(records, offsetText) {
  const offset = Number(offsetText);
  return records.slice(offset, offset + PAGE_SIZE);
}

describe('ArcGIS', () => {
  const SOURCE = { protocol: 'arcgis', urlPath: '/FeatureServer/0' };

  function createLayer({ features }, { count = features.length, offsetName = 'resultOffset' } = {}) {
    return ({ url: { searchParams } }) =>
      searchParams.has('returnCountOnly')
        ? { count }
        : { features: selectPage(features, searchParams.get(offsetName)) };
  }

  test('pages through a layer that exceeds the transfer limit', async (t) => {
    const server = await startMockServer(t, createLayer(createCollection(5)));

    await server.runDownload([SOURCE]);

    assert.deepEqual(await server.readJson('zones.geojson'), createCollection(5));
  });

  test('reports progress after each page', async (t) => {
    const server = await startMockServer(t, createLayer(createCollection(3)));

    await server.runDownload([SOURCE]);

    const expectedMessages = ['2 records received', '3 records received', 'saved'];
    assert.deepEqual(
      server.logLines.slice(1),
      expectedMessages.map((message) => `[1/1] zones.geojson: ${message}`),
    );
  });

  test('queries a small layer in WGS84 without paging parameters', async (t) => {
    const server = await startMockServer(t, createLayer(createCollection(2)));

    await server.runDownload([{ ...SOURCE, where: "CODE LIKE 'E%'" }]);

    const { pathname, searchParams } = server.requestUrls.at(-1);
    assert.equal(pathname, '/FeatureServer/0/query');
    assert.deepEqual(Object.fromEntries(searchParams), {
      where: "CODE LIKE 'E%'",
      f: 'geojson',
      outFields: '*',
      outSR: '4326',
    });
  });

  test('renames fields', async (t) => {
    const server = await startMockServer(t, createLayer(createCollection(1)));

    await server.runDownload([{ ...SOURCE, renamedFields: { ZONE: 'code' } }]);

    const { features } = await server.readJson('zones.geojson');
    assert.deepEqual(features[0].properties, { code: 'Z0' });
  });

  for (const [expectedMessage, handleRequest] of [
    ['ArcGIS error 499: Token Required', () => ({ error: { code: 499, message: 'Token\u001bRequired' } })],
    ['received 3 records, but the server counts 4', createLayer(createCollection(3), { count: 4 })],
    ['the server ignores offset 2', createLayer(createCollection(4), { offsetName: 'unsupported' })],
    ['the response is not the expected JSON: <html>', () => '<html>'],
  ]) {
    test(`fails despite status 200: ${expectedMessage}`, async (t) => {
      const server = await startMockServer(t, handleRequest);

      assert.deepEqual(await server.runDownload([SOURCE]), [expectedMessage]);
    });
  }
});

describe('Socrata', () => {
  const CSV_HEADER = 'id,text\n';
  const formatCsv = (rows) => CSV_HEADER + rows.join('');
  const formatGeoJson = (features) => JSON.stringify({ type: 'FeatureCollection', features });
  const createSource = (extension) => ({
    protocol: 'socrata',
    path: `rows.${extension}`,
    urlPath: `/resource/abcd-1234.${extension}`,
  });

  function createDataset(records, formatPage, rowCount = records.length) {
    return ({ url: { pathname, searchParams } }) => {
      if (pathname.endsWith('.json') && searchParams.has('$select')) {
        return [{ row_count: String(rowCount) }];
      }
      const orderedRecords = searchParams.get('$order') === ':id' ? records : records.toReversed();
      return formatPage(selectPage(orderedRecords, searchParams.get('$offset')));
    };
  }

  for (const [extension, records, formatPage] of [
    ['csv', ['1,£2\n', '2,"two\nlines"\n', '3,"a, ""b"""\n'], formatCsv],
    ['json', [{ id: '1' }, { id: '2' }, { id: '3' }, { id: '4' }], JSON.stringify],
    ['geojson', createCollection(5).features, formatGeoJson],
  ]) {
    test(`joins the pages of a ${extension} dataset`, async (t) => {
      const server = await startMockServer(t, createDataset(records, formatPage));

      await server.runDownload([createSource(extension)]);

      assert.equal(await server.readText(`rows.${extension}`), formatPage(records));
    });
  }

  test('fails if the rows differ from the count', async (t) => {
    const server = await startMockServer(t, createDataset(['1,a\n'], formatCsv, 9));

    assert.deepEqual(await server.runDownload([createSource('csv')]), [
      'received 1 records, but the server counts 9',
    ]);
  });
});

describe('WFS', () => {
  const createGml = (matchedCount) =>
    `<FeatureCollection numberMatched="${matchedCount}"><member><zone><code>A</code></zone></member></FeatureCollection>`;

  test('saves a complete response unchanged', async (t) => {
    const server = await startMockServer(t, () => createGml(1));

    await server.runDownload([{ protocol: 'wfs', path: 'zones.gml' }]);

    assert.equal(await server.readText('zones.gml'), createGml(1));
  });

  for (const [title, fileName, body, expectedMessage] of [
    ['an exception report', 'zones.gml', '<ows:ExceptionReport></ows:ExceptionReport>', /ExceptionReport/],
    ['GML cut at the feature limit', 'zones.gml', createGml(7), /the server counts 7/],
    [
      'GeoJSON cut at the feature limit',
      'zones.geojson',
      { ...createCollection(1), numberMatched: 7 },
      /counts 7/,
    ],
  ]) {
    test(`refuses ${title}`, async (t) => {
      const server = await startMockServer(t, () => body);

      const [message] = await server.runDownload([{ protocol: 'wfs', path: fileName }]);

      assert.match(message, expectedMessage);
    });
  }
});

describe('zip', () => {
  const SOURCE = { protocol: 'zip', path: 'postcodes', entryPattern: /\.csv$/ };
  const ARCHIVE = zipSync({
    'Data/CSV/zz.csv': strToU8('ZZ1 1ZZ,10\n'.repeat(1000)),
    '../../zy.csv': strToU8('ZY1 1ZZ,10\n'),
    'Doc/readme.txt': strToU8('text'),
  });

  test('follows a redirect and extracts the matching entries into one directory', async (t) => {
    const server = await startMockServer(t, ({ url, response }) => {
      if (url.pathname !== '/archive.zip') {
        response.writeHead(307, { location: '/archive.zip' });
        return '';
      }
      return ARCHIVE;
    });

    await server.runDownload([SOURCE]);

    assert.deepEqual(await readdir(path.join(server.dataDirectory, 'postcodes')), ['zy.csv', 'zz.csv']);
  });

  for (const [title, body, expectedMessage] of [
    ['a truncated archive', ARCHIVE.subarray(0, 100), /invalid zip data/],
    ['an archive without matching entries', zipSync({ 'readme.txt': strToU8('text') }), /no entry/],
    ['an archive that expands beyond the limit', ARCHIVE, /extracted files exceed the limit of 5000 bytes/],
  ]) {
    test(`refuses ${title}`, async (t) => {
      const server = await startMockServer(t, () => body);

      const [message] = await server.runDownload([SOURCE], { limits: { maxSizeBytes: 5000 } });

      assert.match(message, expectedMessage);
    });
  }
});

test('refuses an HTML page in place of a PBF file', async (t) => {
  const server = await startMockServer(t, () => '<html>Moved</html>');

  const [message] = await server.runDownload([{ path: 'osm/london.osm.pbf' }]);

  assert.match(message, /^invalid response: /);
});
