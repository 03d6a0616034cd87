import { screen } from '@testing-library/react-native';

import { openSavedStore } from '@/storage/saved/savedStore';

import { WORKER_LOGIN } from '../../../dev/fakes/accountServer';
import { createFix } from '../../../test/fixtures/drives';
import { JUNCTION_LINKS } from '../../../test/fixtures/junction';
import { addSiteLicense } from '../../../test/support/accountSetup';
import { renderApp } from '../../../test/support/renderApp';

async function renderWithSavedReference() {
  const app = await renderApp({ cachedLinks: JUNCTION_LINKS });
  await app.playFixes([createFix([100, 0])]);
  await app.pressControl('Save reference');
  await app.pressControl('Settings', 'tab');
  await app.pressControl('Delete account');
  return app;
}

async function submitPassword(app, password) {
  await app.typeText('Confirm with your password', password);
  await app.pressControl('Delete my account');
}

async function countStoredReferences({ services: { accountServer, database, files } }) {
  const { references } = await openSavedStore(database, files).loadRecords(accountServer.worker.id);
  return references.length;
}

afterEach(() => jest.restoreAllMocks());

test('the references can be exported first', async () => {
  const app = await renderWithSavedReference();

  await app.pressControl(/^Export/);

  expect(app.services.share.sharedFiles).toMatchObject([{ name: 'references-20260601.kmz' }]);
});

test('the password deletes the account and its references, and signs out', async () => {
  const app = await renderWithSavedReference();

  await submitPassword(app, WORKER_LOGIN.password);

  expect(app.services.accountServer.users).toEqual([]);
  expect(await countStoredReferences(app)).toBe(0);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('the references are deleted although the response is lost', async () => {
  const app = await renderWithSavedReference();
  jest.spyOn(app.services.http, 'fetch').mockImplementationOnce(async (request) => {
    await app.services.accountServer.fetch(request);
    throw new TypeError('Network request failed');
  });

  await submitPassword(app, WORKER_LOGIN.password);

  expect(await countStoredReferences(app)).toBe(0);
  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
});

test('a request that does not reach the server deletes nothing', async () => {
  const app = await renderWithSavedReference();
  jest.spyOn(app.services.http, 'fetch').mockRejectedValueOnce(new TypeError('Network failed'));

  await submitPassword(app, WORKER_LOGIN.password);

  expect(screen.getByText(/Cannot reach the server/)).toBeVisible();
  expect(await countStoredReferences(app)).toBe(1);
});

test('a revoked token deletes nothing', async () => {
  const app = await renderWithSavedReference();
  app.services.accountServer.revokeTokens();

  await submitPassword(app, WORKER_LOGIN.password);

  expect(await countStoredReferences(app)).toBe(1);
});

test('a wrong password deletes nothing', async () => {
  const app = await renderWithSavedReference();

  await submitPassword(app, 'incorrect');

  expect(screen.getByText('Wrong password')).toBeVisible();
  expect(await countStoredReferences(app)).toBe(1);
});

test('the last administrator is told to hand over first', async () => {
  const app = await renderWithSavedReference();
  addSiteLicense(app.services);
  app.services.accountServer.worker.isAdmin = true;

  await submitPassword(app, WORKER_LOGIN.password);

  expect(screen.getByText(/The license needs an administrator/)).toBeVisible();
  expect(await countStoredReferences(app)).toBe(1);
});

test('files that cannot be deleted are reported', async () => {
  const app = await renderWithSavedReference();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(app.services.files, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));

  await submitPassword(app, WORKER_LOGIN.password);

  expect(screen.getByText(/could not be removed/)).toBeOnTheScreen();
});
