import { act, screen } from '@testing-library/react-native';

import { createFix } from '../../../test/fixtures/drives';
import { createLink } from '../../../test/fixtures/links';
import { BRIDGE_LOOP_LINKS } from '../../../test/fixtures/routing';
import { renderApp } from '../../../test/support/renderApp';
import { startNavigation } from '../../../test/support/startNavigation';

const LINKS = [
  ...BRIDGE_LOOP_LINKS,
  createLink('eastbound', '2000,0 3000,-10', { section: 79, travelDirection: 'forward' }),
  createLink('westbound', '2000,0 3000,10', { section: 79, travelDirection: 'backward' }),
  createLink('here', '0,0 0,400', { roadCategory: 'K' }),
  createLink('there', '0,5000 0,5400', { roadCategory: 'K', municipalityNumber: 3201 }),
];

async function renderForm() {
  const app = await renderApp({ cachedLinks: LINKS });
  await app.playFixes([createFix([200, 0])]);
  await app.pressControl('Navigate', 'tab');
  return app;
}

function getFieldValues(...labels: string[]) {
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

test('a pasted reference fills the fields', async () => {
  const app = await renderForm();
  app.services.system.clipboardText = 'Se på 3201 kv1794 s2d10 m48 sd3 m7';

  await app.pressControl('Paste');

  expect(
    getFieldValues(
      'Municipality',
      'Road number',
      'Section',
      'Subsection',
      'Metre',
      'Part number',
      'Metre on the part',
    ),
  ).toEqual(['Bærum', '1794', '2', '10', '48', '3', '7']);
});

test('a pasted reference of the old system is explained at once', async () => {
  const app = await renderForm();
  app.services.system.clipboardText = 'Ev6 hp3 m120';

  await app.pressControl('Paste');

  expect(screen.getByText(/system used before 2020/)).toBeVisible();
});

test('unreadable text does not start navigation to the values that it left in the fields', async () => {
  const app = await renderForm();
  await app.typeText('Type or paste a reference', 'EV6 S78D1 m12');

  await startNavigation(app, 'EV6 S78D1 m12O4');

  expect(screen.getByText(/This is not a road reference/)).toBeVisible();
});

test('"This road" leaves only the metre to type', async () => {
  const app = await renderForm();
  await app.pressControl('This road');
  await app.typeText('Metre', '900');

  await app.pressControl('Start navigation');

  expect(screen.getByLabelText('Along the road: 700 m')).toBeVisible();
});

test.each([
  ['Road number', '100000', 'Enter 1–99999'],
  ['Section', '', 'Enter 1–9999'],
  ['Metre', '-1', 'Enter whole metres, from 0 to 999999'],
  ['Municipality', 'Paris', 'Choose a suggested municipality, or type its number.'],
])('%s "%s" is refused', async (label, text, message) => {
  const app = await renderForm();
  await app.typeText('Type or paste a reference', 'KV6 S78D1 m100');
  await app.typeText(label, text);

  await app.pressControl('Start navigation');

  expect(screen.getByText(message)).toBeVisible();
});

test("the municipality defaults to the user's", async () => {
  const app = await renderForm();

  await app.pressControl('Municipal road', 'radio');

  expect(getFieldValues('Municipality')).toEqual(['Lillestrøm']);
});

test('a suggestion completes the municipality', async () => {
  const app = await renderForm();
  await app.pressControl('Private road', 'radio');
  await app.typeText('Municipality', 'bæ');

  await app.pressControl('Bærum');

  expect(getFieldValues('Municipality')).toEqual(['Bærum']);
});

test('the user chooses between carriageways', async () => {
  const app = await renderForm();
  await startNavigation(app, 'EV6 S79D1 m500');

  await app.pressControl(/Eastbound/);

  expect(screen.getByLabelText('Along the road: 2.3 km')).toBeVisible();
});

test('without a municipality, the user chooses between those that have the road', async () => {
  const app = await renderForm();
  await app.typeText('Type or paste a reference', 'KV6 S78D1 m100');
  await app.typeText('Municipality', '');
  await app.pressControl('Start navigation');

  await app.pressControl(/Bærum/);

  expect(screen.getByLabelText('Straight line: 5.1 km')).toBeVisible();
});

test('offline, a road that is not stored is not reported as not found', async () => {
  const app = await renderForm();
  await act(async () => app.services.network.setCondition('offline'));

  await startNavigation(app, 'EV39 S1D1 m5');

  expect(screen.getByText('Could not check the reference')).toBeVisible();
});
