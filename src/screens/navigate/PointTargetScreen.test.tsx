import { fireEvent, screen } from '@testing-library/react-native';

import { createFix } from '../../../test/fixtures/drives';
import { getGridPoint } from '../../../test/fixtures/links';
import { BRIDGE_LOOP_LINKS, DISTANT_LINKS } from '../../../test/fixtures/routing';
import { renderApp } from '../../../test/support/renderApp';

const FIELD_LABEL = 'Latitude and longitude, or UTM';

async function renderForm() {
  const app = await renderApp({ cachedLinks: BRIDGE_LOOP_LINKS, serverLinks: DISTANT_LINKS });
  await app.playFixes([createFix([200, 0])]);
  await app.pressControl('Navigate', 'tab');
  await app.pressControl('Point', 'tab');

  async function longPressMap(eastMeters: number, northMeters: number) {
    fireEvent(screen.getByTestId('map'), 'longPress', getGridPoint(eastMeters, northMeters));
    await app.waitForIdle();
  }
  return { ...app, longPressMap };
}

test('typed coordinates are shown as read, with the nearest reference', async () => {
  const app = await renderForm();

  await app.typeText(FIELD_LABEL, '60°00,3′ N 11°03′ Ø');

  expect(screen.getByText('60.00500, 11.05000')).toBeVisible();
  expect(screen.getByText('At EV6 S78D1 m0')).toBeVisible();
});

test('a long press sets the target', async () => {
  const app = await renderForm();
  await app.longPressMap(1500, -80);

  await app.pressControl('Start navigation');

  expect(screen.getByLabelText('Along the road: 1.3 km')).toBeVisible();
});

test('the server names the nearest reference outside the stored roads', async () => {
  const app = await renderForm();

  await app.longPressMap(37_000, 80);

  expect(screen.getByText('80 m from EV6 S79D1 m35000')).toBeVisible();
});

test.each([
  ['59.33, 18.07', 'Coordinates must fall inside Norway.'],
  ['579000 6776000', /Write its zone first/],
  ['Lillestrøm', /These are not coordinates/],
  ['1'.repeat(2001), /longer than 2,000 characters/],
  ['', /Type coordinates, press and hold the map/],
])('refusal %# names its cause', async (text, message) => {
  const app = await renderForm();
  await app.typeText(FIELD_LABEL, text);

  await app.pressControl('Start navigation');

  expect(screen.getByText(message)).toBeVisible();
});

test('a long press in Sweden is refused', async () => {
  const app = await renderForm();

  await app.longPressMap(200_000, 0);

  expect(screen.getByText('Coordinates must fall inside Norway.')).toBeVisible();
});

test('a saved reference fills in its coordinates', async () => {
  const app = await renderForm();
  await app.pressControl('Position', 'tab');
  await app.pressControl('Save reference');
  await app.pressControl('Navigate', 'tab');
  await app.pressControl('Choose a saved reference');

  await app.pressControl(/2026-06-01/);

  expect(screen.getByLabelText(FIELD_LABEL).props.value).toBe('60.00500, 11.05359');
});
