import { screen } from '@testing-library/react-native';

import { createFix } from '../../../test/fixtures/drives';
import { createLinkAt } from '../../../test/fixtures/links';
import { fillDisk } from '../../../test/support/directRoadSync';
import { renderApp } from '../../../test/support/renderApp';
import {
  createPhoneWithAkershus,
  getPhoneLinks,
  limitLinkRequests,
} from '../../../test/support/roadDataApp';

const LINKS = Array.from({ length: 100 }, (_, index) => createLinkAt(`${index}`, index * 20));

async function renderOfflineAreas(options = { serverLinks: LINKS }) {
  const app = await renderApp(options);
  await app.pressControl('Offline', 'tab');
  return app;
}

test('every county of the server can be downloaded, starting with the one the user is in', async () => {
  const app = await renderOfflineAreas();

  await app.playFixes([createFix([0, 0])]);

  const buttons = screen.getAllByRole('button', { name: /^Download / });
  expect(buttons).toHaveLength(15);
  expect(buttons[0]).toHaveAccessibleName('Download Akershus');
  expect(buttons[14]).toHaveAccessibleName('Download Østfold');
  expect(screen.getByText('10 MB · 60 MB unpacked · you are here')).toBeVisible();
});

test('a download shows its progress', async () => {
  const app = await renderOfflineAreas();
  app.services.roadServer.options.pageSize = 46;
  limitLinkRequests(app.services, 1);

  await app.pressControl('Download Akershus');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 46 });
});

test.each([
  ['Cancel', 0],
  ['Download', 100],
])(
  'with under 200 MB free, answering the warning with %s stores %i links',
  async (answer, linkCount) => {
    const app = await renderOfflineAreas();
    app.services.files.freeBytes = 199e6;
    await app.pressControl('Download Akershus');
    expect(screen.getByText('Low on storage')).toBeOnTheScreen();

    await app.pressControl(answer);

    expect(await getPhoneLinks(app)).toHaveLength(linkCount);
  },
);

test('a full disk is named, and Retry succeeds once there is space', async () => {
  const app = await renderOfflineAreas();
  const freeDisk = await fillDisk(app.services.database);
  await app.pressControl('Download Akershus');
  expect(screen.getAllByText(/storage is full/)[0]).toBeVisible();

  await freeDisk();
  await app.pressControl('Retry Akershus');

  expect(screen.getByText(/^Ready/)).toBeVisible();
});

test.each([
  ['Cancel', 100],
  ['Delete', 0],
])('answering the delete confirmation with %s leaves %i links', async (answer, linkCount) => {
  const app = await renderOfflineAreas({ services: await createPhoneWithAkershus(LINKS) });
  await app.pressControl('Options for Akershus');
  await app.pressControl('Delete');

  await app.pressControl(answer);

  expect(await getPhoneLinks(app)).toHaveLength(linkCount);
});

test('the counties and the storage are listed after an offline launch', async () => {
  const services = await createPhoneWithAkershus(LINKS);
  services.network.setCondition('offline');
  services.files.freeBytes = 21e9;

  await renderOfflineAreas({ services, signsIn: false });

  expect(screen.getByText(/^Ready/)).toBeVisible();
  expect(screen.getByText(/^\d+\skB used · 21\sGB free$/)).toBeVisible();
});

test('a county that the server has not imported cannot be downloaded', async () => {
  const app = await renderApp();
  app.services.roadServer.options.unimportedCounties = [56];

  await app.pressControl('Offline', 'tab');

  expect(screen.getByText('Not available yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Download Finnmark' })).toBeDisabled();
});
