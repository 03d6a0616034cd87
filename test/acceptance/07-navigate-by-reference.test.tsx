import { screen } from '@testing-library/react-native';

import { getDistanceMeters } from '@/domain/geometry/point';

import { createFix, getFixTime } from '../fixtures/drives';
import { getGridPoint } from '../fixtures/links';
import { BRIDGE_LOOP_LINKS } from '../fixtures/routing';
import { renderApp } from '../support/renderApp';

/** Enters FV120 S1D1 field by field, online and without a downloaded county. */
async function navigateToMeter(meter: string) {
  const app = await renderApp({ serverLinks: BRIDGE_LOOP_LINKS });
  await app.playFixes([createFix([600, 0])]);
  await app.pressControl('Navigate', 'tab');
  await app.pressControl('County road', 'radio');
  await app.typeText('Road number', '120');
  await app.typeText('Section', '1');
  await app.typeText('Subsection', '1');
  await app.typeText('Metre', meter);
  await app.pressControl('Start navigation');
  return app;
}

test('a valid reference appears on the map', async () => {
  await navigateToMeter('300');

  const [pin] = screen.getByTestId('map').props.markers;
  expect(getDistanceMeters(pin.point, getGridPoint(1000, 300))).toBeLessThan(1);
});

test('a valid reference shows both distances', async () => {
  await navigateToMeter('300');

  expect(screen.getByLabelText('Along the road: 700 m')).toBeVisible();
  expect(screen.getByLabelText('Straight line: 500 m')).toBeVisible();
});

test('a position 20 m away marks the target as arrived', async () => {
  const app = await navigateToMeter('300');

  await app.playFixes([createFix([1000, 280], { time: getFixTime(60) })]);

  expect(screen.getByText('You have arrived')).toBeVisible();
});

test('an invalid metre shows "Reference not found" with the valid range', async () => {
  await navigateToMeter('5000');

  expect(screen.getByText('Reference not found')).toBeVisible();
  expect(screen.getByText('FV120 S1D1 runs from m0 to m1150.')).toBeVisible();
});
