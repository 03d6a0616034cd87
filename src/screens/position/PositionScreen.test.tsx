import { act, screen } from '@testing-library/react-native';

import { getBoundsAround } from '@/domain/geometry/bounds';

import { createDrive, createFix } from '../../../test/fixtures/drives';
import { JUNCTION_LINKS } from '../../../test/fixtures/junction';
import { createLink } from '../../../test/fixtures/links';
import { createTestServices } from '../../../test/support/createTestServices';
import { getLiveReference, renderApp } from '../../../test/support/renderApp';

const EASTBOUND_DRIVE = createDrive('0,0 100,0', { speed: 25 });

async function renderAfterFixes(fixes, cachedLinks = JUNCTION_LINKS) {
  const app = await renderApp({ cachedLinks });
  await app.playFixes(fixes);
  return app;
}

function renderWithAccess(access) {
  const services = createTestServices();
  services.location.access = access;
  return renderApp({ services, cachedLinks: JUNCTION_LINKS });
}

function getOptionReferences() {
  return screen.getAllByText(/^[EFK]V\d+ S\d+D\d+ m\d+$/).map((text) => text.props.children);
}

test('explains the wait for the first fix', async () => {
  await renderApp();

  expect(screen.getByText('Finding your position')).toBeVisible();
});

test('shows the street, lane side, speed and accuracy beside the reference', async () => {
  await renderAfterFixes(EASTBOUND_DRIVE);

  expect(screen.getByText('Trondheimsvegen')).toBeVisible();
  expect(screen.getByText('· Lillestrøm')).toBeVisible();
  expect(screen.getByText('Right side · metres increasing')).toBeVisible();
  expect(screen.getByLabelText('Speed 90 km/h')).toBeVisible();
  expect(screen.getByText('GPS ±5 m')).toBeVisible();
});

test('fetches the roads around a user who stands still', async () => {
  const app = await renderApp({ serverLinks: JUNCTION_LINKS });

  await app.playFixes([createFix([1500, 0])]);

  expect(getLiveReference()).toBe('EV6 S78D1 m2500');
});

test('copies a municipal reference with its municipality', async () => {
  const app = await renderAfterFixes([createFix([500, -152])]);

  await app.pressControl('Copy reference');

  expect(app.services.system.clipboardText).toBe('3205 KV1794 S2D1 m48');
});

test.each([
  [30, 0],
  [30.5, 1],
])('at an accuracy of %d m, "uncertain" appears %d times', async (accuracy, expectedCount) => {
  await renderAfterFixes([createFix([1500, 0], { accuracy })]);

  expect(screen.queryAllByText('uncertain')).toHaveLength(expectedCount);
});

test('a screen reader hears that the reference is uncertain', async () => {
  await renderAfterFixes([createFix([1500, 0], { accuracy: 45 })]);

  expect(screen.getByTestId('live-reference')).toHaveAccessibilityValue({ text: 'uncertain' });
});

test('a partial reference has no invented metre', async () => {
  const fields = {
    roadCategory: 'F',
    roadNumber: 6502,
    section: null,
    subsection: null,
    fromMeter: null,
    toMeter: null,
  };
  await renderAfterFixes([createFix([50, 0])], [createLink('partial', '0,0 100,0', fields)]);

  expect(getLiveReference()).toBe('FV6502');
});

test('says so when no road is within 50 m', async () => {
  await renderAfterFixes([createFix([1500, 80])]);

  expect(screen.getByText('No road within 50 m')).toBeVisible();
});

test('keeps the last reference, with its age, when the signal is lost', async () => {
  const app = await renderAfterFixes(EASTBOUND_DRIVE);

  await app.advanceClock(12_000);

  expect(getLiveReference()).toBe('EV6 S78D1 m1100');
  expect(screen.getByText('last known · 12 s ago')).toBeVisible();
});

test('one tap pins the other of two equally probable roads', async () => {
  const app = await renderAfterFixes(
    createDrive('0,9.9 100,9.9', { speed: 10, fields: { accuracy: 15 } }),
  );
  const otherReference = getLiveReference().startsWith('EV6')
    ? 'FV120 S1D1 m100'
    : 'EV6 S78D1 m1100';

  await app.pressControl(`Switch to ${otherReference}`);

  expect(getLiveReference()).toBe(otherReference);
});

describe('rendering', () => {
  const [FIRST_FIX, ...LATER_FIXES] = EASTBOUND_DRIVE;

  /** Each render creates a new props object. */
  function getMapProps() {
    return screen.getByTestId('map', { includeHiddenElements: true }).props;
  }

  test('a fix does not render the buttons', async () => {
    const app = await renderAfterFixes([FIRST_FIX]);
    const previousProps = screen.getByText('Choose road').props;

    await app.playFixes(LATER_FIXES);

    expect(screen.getByText('Choose road').props).toBe(previousProps);
  });

  test('a fix does not rebuild the lines of the road network', async () => {
    const app = await renderAfterFixes([FIRST_FIX]);
    act(() => getMapProps().onBoundsChange(getBoundsAround(FIRST_FIX, 200)));
    await app.waitForIdle();
    const [networkLine] = getMapProps().lines;

    await app.playFixes(LATER_FIXES);

    expect(getMapProps().lines[0].polyline).toBe(networkLine.polyline);
  });

  test('a fix does not render the map of a hidden tab', async () => {
    const app = await renderAfterFixes([FIRST_FIX]);
    await app.pressControl('Saved', 'tab');
    const previousProps = getMapProps();

    await app.playFixes(LATER_FIXES);

    expect(getMapProps()).toBe(previousProps);
  });

  test('a tab that comes back into view shows the latest fix', async () => {
    const app = await renderAfterFixes([FIRST_FIX]);
    await app.pressControl('Saved', 'tab');
    await app.playFixes(LATER_FIXES);

    await app.pressControl('Position', 'tab');

    expect(getLiveReference()).toBe('EV6 S78D1 m1100');
  });
});

describe('location access', () => {
  test.each([
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
    ['servicesDisabled', 'Location services are off'],
  ])('%s has its own explanation', async (access, expectedTitle) => {
    await renderWithAccess(access);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('a denied permission leads to the system settings', async () => {
    const app = await renderWithAccess('denied');

    await app.pressControl('Open Settings');

    expect(app.services.system.settingsOpenCount).toBe(1);
  });

  test('the reference appears once location services are switched on', async () => {
    const app = await renderWithAccess('servicesDisabled');

    app.services.location.access = 'granted';
    await app.playFixes(EASTBOUND_DRIVE);

    expect(getLiveReference()).toBe('EV6 S78D1 m1100');
  });
});

describe('Choose road', () => {
  test('lists each road once, nearest first', async () => {
    const app = await renderAfterFixes([createFix([490, 2])]);

    await app.pressControl('Choose road');

    expect(getOptionReferences()).toEqual([
      'EV6 S78D1 m1490',
      'KV1794 S2D1 m202',
      'FV120 S1D1 m490',
    ]);
  });

  test('keeps its order while the distances change', async () => {
    const drive = createDrive('100,2 200,18', { speed: 10 });
    const app = await renderAfterFixes(drive.slice(0, 1));
    await app.pressControl('Choose road');

    await app.playFixes(drive.slice(1));

    expect(getOptionReferences()).toEqual(['EV6 S78D1 m1199', 'FV120 S1D1 m199']);
  });

  test('names the type of a road', async () => {
    const app = await renderAfterFixes([createFix([470, 0], { speed: 20, heading: 90 })]);

    await app.pressControl('Choose road');

    expect(screen.getByText('Bridge · Two-way · Municipal road')).toBeOnTheScreen();
  });

  test('has an empty state', async () => {
    const app = await renderAfterFixes([createFix([1500, 80])]);

    await app.pressControl('Choose road');

    expect(screen.getByText('No roads to choose from')).toBeOnTheScreen();
  });
});
