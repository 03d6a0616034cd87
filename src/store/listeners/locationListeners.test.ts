import { createTestServices } from '../../../test/support/createTestServices';
import { launchApp } from '../../../test/support/launchApp';
import { selectLocationAccess } from '../slices/positionSlice';

function launchWithAccess(access) {
  const services = createTestServices();
  services.location.access = access;
  jest.spyOn(services.location, 'requestAccess');
  return launchApp({ services });
}

test('the permission is requested when location services are switched on after the launch', async () => {
  const app = await launchWithAccess('servicesDisabled');

  app.services.location.access = 'undetermined';
  await app.advanceClock(3000);

  expect(selectLocationAccess(app.store.getState())).toBe('granted');
});

test('a denied permission is requested once per launch', async () => {
  const app = await launchWithAccess('denied');

  app.services.system.setForeground(false);
  app.services.system.setForeground(true);
  await app.advanceClock(10_000);

  expect(app.services.location.requestAccess).toHaveBeenCalledTimes(1);
});
