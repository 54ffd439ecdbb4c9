import { getVelocityStatus } from './velocityLimit';

it.each([
  [5, 5, 'ok'],
  [6.63, 5, 'erosion'],
  [8, 8, 'ok'],
  [8.01, 5, 'high'],
])('rates %d ft/s against a limit of %d as %s', (velocityFps, limitFps, expectedStatus) => {
  expect(getVelocityStatus(velocityFps, limitFps)).toBe(expectedStatus);
});
