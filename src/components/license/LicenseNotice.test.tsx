import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createTrialServices, suspendApp } from '../../../test/support/accountSetup';
import { renderApp } from '../../../test/support/renderApp';

async function renderWithDismissedNotice() {
  const app = await renderApp({ services: createTrialServices(23) });
  await app.pressControl('Dismiss');
  return app;
}

test('there is no notice 8 days before the end', async () => {
  await renderApp({ services: createTrialServices(22) });

  expect(screen.queryByText(/Your trial ends/)).toBeNull();
});

test('the notice 7 days before the end opens License', async () => {
  const app = await renderApp({ services: createTrialServices(23) });

  await app.pressControl('Your trial ends in 7 days');

  expect(screen.getByRole('heading', { name: '7 days left' })).toBeVisible();
});

test('a dismissed notice stays dismissed after a restart', async () => {
  const { services } = await renderWithDismissedNotice();
  screen.unmount();

  await renderApp({ services, signsIn: false });

  expect(screen.getByRole('tab', { name: 'Position' })).toBeSelected();
  expect(screen.queryByText(/Your trial ends/)).toBeNull();
});

test('a second notice appears 1 day before the end', async () => {
  const { services } = await renderWithDismissedNotice();

  await act(() => suspendApp(services, 6 * millisecondsInDay));

  expect(screen.getByText('Your trial ends within a day')).toBeVisible();
});

test('a user whose company has no free seat is told, and keeps the trial', async () => {
  const services = createTrialServices(7);
  const organization = services.accountServer.addOrganization({
    seats: 1,
    domains: ['example.com'],
  });
  services.accountServer.addUser('admin@example.com', { organization, isAdmin: true });
  const app = await renderApp({ services });

  await app.pressControl('Your company has no free seat');

  expect(screen.getByRole('heading', { name: '23 days left' })).toBeVisible();
});
