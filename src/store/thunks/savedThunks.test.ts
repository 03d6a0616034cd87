import { addReference, deleteAllSavedData, editReference } from './savedThunks';
import { signIn } from './sessionThunks';
import { WORKER_LOGIN } from '../../../dev/fakes/accountServer';
import { createSavedReference } from '../../../test/fixtures/savedReferences';
import { launchApp } from '../../../test/support/launchApp';
import { selectSavedReferences } from '../slices/savedSlice';
import { selectUserId, signedOut } from '../slices/sessionSlice';

async function launchWithReference() {
  const app = await launchApp();
  const userId = selectUserId(app.store.getState());
  await app.store.dispatch(addReference(createSavedReference({ userId })));
  return { ...app, userId };
}

function getNames({ store }) {
  return selectSavedReferences(store.getState()).map(({ name }) => name);
}

test('an edit survives a restart', async () => {
  const { store, services } = await launchWithReference();

  await store.dispatch(editReference('reference-1', { name: 'Deep pothole', note: '' }));

  expect(getNames(await launchApp({ services, signsIn: false }))).toEqual(['Deep pothole']);
});

test('references survive signing out', async () => {
  const app = await launchWithReference();

  app.store.dispatch(signedOut());
  await app.signInAsWorker();

  expect(getNames(app)).toEqual(['Pothole']);
});

test('another user of the phone sees none of them', async () => {
  const app = await launchWithReference();
  app.services.accountServer.addUser('inspector@example.com');

  app.store.dispatch(signedOut());
  const errorCode = await app.store.dispatch(
    signIn({ ...WORKER_LOGIN, email: 'inspector@example.com' }),
  );
  await app.advanceClock(0);

  expect(errorCode).toBeNull();
  expect(getNames(app)).toEqual([]);
});

test('deleting all data of a user deletes their references', async () => {
  const app = await launchWithReference();

  await app.store.dispatch(deleteAllSavedData(app.userId));

  expect(getNames(app)).toEqual([]);
});

test('deleting all data of another user keeps them', async () => {
  const app = await launchWithReference();

  await app.store.dispatch(deleteAllSavedData('other-user'));

  expect(getNames(app)).toEqual(['Pothole']);
});
