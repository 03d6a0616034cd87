import { defineScenario, type ScenarioDriver } from '../screenshots/defineScenario';

async function submitReference(app: ScenarioDriver, text: string): Promise<void> {
  await app.openTab('Navigate');
  await app.fillField(app.t('referenceForm.text'), text);
  await app.pressButton(app.t('navigate.start'));
}

async function startGuidance(app: ScenarioDriver, text: string): Promise<void> {
  await submitReference(app, text);
  await waitForText(app, app.t('guidance.straightDistance'));
}

async function openPointTab(app: ScenarioDriver): Promise<void> {
  await app.openTab('Navigate');
  await app.page.getByRole('tab', { name: app.t('navigate.PointTarget') }).click();
}

async function collapseSheet({ page, t }: ScenarioDriver): Promise<void> {
  await page.getByText(t('guidance.roadDistance')).hover();
  await page.mouse.down();
  await page.mouse.move(100, page.viewportSize()?.height ?? 0, { steps: 10 });
  await page.mouse.up();
}

function waitForText(app: ScenarioDriver, text: string): Promise<void> {
  return app.page.getByText(text).last().waitFor();
}

defineScenario('navigate-unavailable', {}, async (app) => {
  await app.openTab('Navigate');
  await app.capture('navigate-empty');
  await app.pressButton(app.t('navigate.start'));
  await app.capture('navigate-invalid-fields');
  await submitReference(app, 'Ev18 hp3 m120');
  await app.capture('navigate-legacy-reference');
  await app.fillField(app.t('referenceForm.text'), 'EV39 S100D880 m17223 KD14 m1495');
  await app.capture('navigate-part');
  await app.fillField(app.t('referenceForm.text'), 'KV11794 S1D1 m300');
  await app.fillField(app.t('referenceForm.municipality'), 'L');
  await app.capture('navigate-municipality');
  await submitReference(app, 'FV165 S3D1 m99000');
  await waitForText(app, app.t('referenceLookup.notFound'));
  await app.capture('navigate-not-found');
  await app.setNetwork('offline');
  await submitReference(app, 'EV6 S78D1 m1234');
  await waitForText(app, app.t('referenceLookup.unavailable'));
});

defineScenario('navigate-point-saved', {}, async (app) => {
  await openPointTab(app);
  await app.capture('navigate-point-empty');
  await app.longPressMap({ x: 110, y: 110 });
  await app.capture('navigate-point-pressed');
  await app.fillField(app.t('pointForm.text'), '59.3293, 18.0686');
  await app.pressButton(app.t('navigate.start'));
  await app.capture('navigate-point-outside');
  await app.pressButton(app.t('pointForm.chooseSaved'));
  await app.capture('navigate-point-nothing-saved');
  await app.openTab('Position');
  await app.pressButton(new RegExp(`^${app.t('saved.saveShort')}\\b`));
  await app.openTab('Navigate');
});

defineScenario('guidance-arrived', { driveStartMeters: 2100 }, async (app) => {
  await submitReference(app, 'EV18 S50D1 m4000');
  await waitForText(app, app.t('referenceLookup.chooseTitle'));
  await app.capture('navigate-carriageways');
  await app.pressButton(app.t('override.west'));
  await app.capture('guidance-continue');
  await app.pressButton(app.t('common.back'));
  await app.capture('navigate-active');
  await app.pressButton(app.t('navigate.active'));
  await app.advanceSeconds(22);
});

defineScenario('guidance-roundabout', { driveId: 'ramp', elapsedSeconds: 12 }, async (app) => {
  await startGuidance(app, 'FV203 S1D1 m1100');
  await app.capture('guidance-ramp');
  await collapseSheet(app);
  await app.advanceSeconds(35);
});

defineScenario('guidance-under-bridge', {}, async (app) => {
  await startGuidance(app, 'KV1794 S1D1 m804');
  await app.advanceSeconds(17);
});

defineScenario('guidance-off-road', { driveId: 'streets' }, async (app) => {
  await openPointTab(app);
  await app.fillField(app.t('pointForm.text'), '59.8005, 10.3690');
  await app.pressButton(app.t('navigate.start'));
});

defineScenario('guidance-missing-county', {}, async (app) => {
  await openPointTab(app);
  await app.fillField(app.t('pointForm.text'), '59.28, 10.42');
  await app.pressButton(app.t('navigate.start'));
  await waitForText(app, app.t('routeFailure.offer'));
});

defineScenario('guidance-waiting', { driveId: null }, (app) =>
  startGuidance(app, 'FV165 S3D1 m1500'),
);

defineScenario(
  'guidance-turn-around',
  { driveId: 'ramp', driveStartMeters: 2050, elapsedSeconds: 12 },
  async (app) => {
    await startGuidance(app, 'FV203 S3D1 m400');
    await app.capture('guidance-ferry');
    await app.pressButton(app.t('guidance.end'));
    await startGuidance(app, 'FV203 S1D1 m700');
  },
);

defineScenario('guidance-tunnel', { driveId: 'tunnel', elapsedSeconds: 30 }, async (app) => {
  await submitReference(app, 'EV18 S50D1 m8100');
  await app.pressButton(app.t('override.west'));
});
