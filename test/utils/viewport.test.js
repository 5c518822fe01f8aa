import { getCameraFromRegion, getMetresPerPoint, getVisibleBounds } from '../../src/utils/viewport';

const CAMERA = { centre: { lat: 51.5, lng: -0.1 }, zoom: 17 };
const SCREEN_SIZE = { width: 390, height: 844 };

test('shows 0.74 m a point at zoom 17 in London', () => {
  expect(getMetresPerPoint(CAMERA)).toBeCloseTo(0.74);
});

test('recovers the camera from the region that it shows', () => {
  const { west, east } = getVisibleBounds(CAMERA, SCREEN_SIZE);
  const region = { latitude: 51.5, longitude: -0.1, longitudeDelta: east - west };

  expect(getCameraFromRegion(region, SCREEN_SIZE.width)).toEqual({ ...CAMERA, zoom: expect.closeTo(17) });
});

test('includes the area under the padding in the visible bounds', () => {
  const { south, north } = getVisibleBounds(CAMERA, SCREEN_SIZE, { top: 0, bottom: SCREEN_SIZE.height / 2 });

  expect((51.5 - south) / (north - 51.5)).toBeCloseTo(3);
});
