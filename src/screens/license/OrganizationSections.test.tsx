import { act, screen } from '@testing-library/react-native';

import { addSiteLicense } from '../../../test/support/accountSetup';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import { renderSettingsPage } from '../../../test/support/renderSettingsPage';

/** The worker administers an organization whose other member is driver@example.com. */
function createAdministratorServices(organizationFields) {
  const services = createTestServices();
  const organization = addSiteLicense(services, organizationFields);
  services.accountServer.worker.isAdmin = true;
  services.accountServer.addUser('driver@example.com', { organization });
  return services;
}

function renderLicense(services = createAdministratorServices()) {
  return renderSettingsPage(/^License/, { services });
}

async function addMember(app, email) {
  await app.typeText('New member’s e-mail', email);
  await app.pressControl('Add member');
}

async function chooseMemberAction(app, email, actionName) {
  await app.pressControl(`Options for ${email}`);
  await app.pressControl(actionName);
}

test('a member who is no administrator sees no seats', async () => {
  const services = createTestServices();
  addSiteLicense(services);

  await renderLicense(services);

  expect(screen.getByRole('heading', { name: 'Active' })).toBeVisible();
  expect(screen.queryByText('Members')).toBeNull();
});

test('the seats load by themselves when the connection returns', async () => {
  const app = await renderApp({ services: createAdministratorServices() });
  act(() => app.services.network.setCondition('offline'));
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^License/);
  expect(screen.getByText('Could not load the members')).toBeVisible();

  act(() => app.services.network.setCondition('online'));
  await app.waitForIdle();

  expect(screen.getByText('2 of 10 seats in use')).toBeVisible();
});

describe('adding a member', () => {
  test('lists the address and clears the field', async () => {
    const app = await renderLicense();

    await addMember(app, 'surveyor@example.com');

    expect(screen.getByText('3 of 10 seats in use')).toBeVisible();
    expect(screen.getByText('Not signed in yet')).toBeVisible();
    expect(screen.getByLabelText('New member’s e-mail')).toHaveDisplayValue('');
  });

  test('without a free seat shows "seat limit reached"', async () => {
    const app = await renderLicense(createAdministratorServices({ seats: 2 }));

    await addMember(app, 'surveyor@example.com');

    expect(screen.getByText(/seat limit reached/i)).toBeVisible();
    expect(screen.getByLabelText('New member’s e-mail')).toHaveDisplayValue('surveyor@example.com');
  });

  test('twice is refused', async () => {
    const app = await renderLicense();

    await addMember(app, 'Driver@example.com');

    expect(screen.getByText('This address already has a seat')).toBeVisible();
  });
});

test.each([
  ['Remove', '1 of 10 seats in use'],
  ['Cancel', '2 of 10 seats in use'],
])('answering %s to a removal leaves %s', async (answer, expected) => {
  const app = await renderLicense();
  await chooseMemberAction(app, 'driver@example.com', 'Remove from license');

  await app.pressControl(answer);

  expect(screen.getByText(expected)).toBeVisible();
});

describe('the administrator role', () => {
  test('is kept by the last administrator', async () => {
    const app = await renderLicense();

    await chooseMemberAction(app, 'worker@example.com', /Remove administrator role/);
    await app.pressControl('Give up role');

    expect(screen.getByText(/The license needs an administrator/)).toBeOnTheScreen();
    expect(screen.getByText('Administrator · You')).toBeVisible();
  });

  test('can be handed over', async () => {
    const app = await renderLicense();
    await chooseMemberAction(app, 'driver@example.com', /Make administrator/);

    await chooseMemberAction(app, 'worker@example.com', /Remove administrator role/);
    await app.pressControl('Give up role');

    const administrators = app.services.accountServer.users.filter((user) => user.isAdmin);
    expect(administrators).toMatchObject([{ email: 'driver@example.com' }]);
    expect(screen.queryByText('Members')).toBeNull();
  });
});

describe('a long member list', () => {
  function renderLongList() {
    const services = createAdministratorServices({ seats: 20 });
    const { organization } = services.accountServer.worker;
    for (let number = 1; number <= 10; number++) {
      services.accountServer.addUser(`crew${number}@example.com`, { organization });
    }
    return renderLicense(services);
  }

  function countRows() {
    return screen.getAllByLabelText(/^Options for/).length;
  }

  test('is shown in pages', async () => {
    const app = await renderLongList();
    expect(countRows()).toBe(8);

    await app.pressControl('Show more (4)');

    expect(countRows()).toBe(12);
  });

  test('is searched beyond its first page', async () => {
    const app = await renderLongList();

    await app.typeText('Search members', ' Driver');

    expect(countRows()).toBe(1);
    expect(screen.getByText('driver')).toBeVisible();
  });
});

describe('a domain', () => {
  test('of the administrator’s own address can be added', async () => {
    const app = await renderLicense();

    await app.pressControl(/^Add example.com/);

    expect(screen.getByRole('button', { name: 'Remove example.com' })).toBeVisible();
  });

  test('of another organization is refused', async () => {
    const app = await renderLicense();
    app.services.accountServer.addOrganization({ name: 'Other AS', domains: ['example.com'] });

    await app.pressControl(/^Add example.com/);

    expect(screen.getByText(/belongs to another company/)).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const app = await renderLicense(createAdministratorServices({ domains: ['brøyt.example'] }));

    await app.pressControl('Remove brøyt.example');
    await app.pressControl('Remove');

    expect(screen.queryByText('brøyt.example')).toBeNull();
  });
});
