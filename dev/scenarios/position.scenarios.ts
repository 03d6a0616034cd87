import { defineScenario } from '../screenshots/defineScenario';

defineScenario('position-pinned', { driveStartMeters: 420 }, async (app) => {
  await app.capture('position-matched');
  await app.pressButton(app.t('position.showMap'));
  await app.capture('position-large-map');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('override.choose'));
  await app.capture('position-choose-road');
  await app.pressButton(/KV1794/);
  await app.setNetwork('offline');
});

defineScenario('position-uncertain', {}, async (app) => {
  await app.control(({ player }) => (player.accuracyMeters = 45));
  await app.advanceSeconds(2);
});

defineScenario('position-signal-lost', {}, async (app) => {
  await app.control(({ player }) => (player.hasSignal = false));
  await app.advanceSeconds(12);
});

defineScenario('position-tunnel', { driveId: 'tunnel' }, async (app) => {
  const qualifier = app.page.getByText(app.t('position.estimated'));
  while (!(await qualifier.isVisible())) await app.advanceSeconds(5);
});

// No generated road has a reference this long, so the scenario edits the reading.
defineScenario('position-long-text-two-roads', {}, (app) =>
  app.control(({ store }) => {
    const reading = store.getState().position.reading!;
    const match = reading.match!;
    const link = {
      ...match.link,
      roadNumber: 39,
      section: 100,
      subsection: 880,
      fromMeter: 1495,
      toMeter: 1495,
      referencePart: { kind: 'KD', number: 14, anchorMeter: 17_223 },
      roadType: 'ramp',
      streetName: 'Generalmajor Carl Gustav Fleischers veg',
    };
    const alternative = {
      ...match,
      link,
      key: link.id,
      travelBearingDegrees: 90,
      isMatched: false,
    };
    store.dispatch({
      type: 'position/positionUpdated',
      payload: { ...reading, match: { ...match, link }, alternative },
    });
  }),
);

defineScenario('position-choose-road-empty', { driveId: null }, async (app) => {
  await app.capture('position-waiting');
  await app.control(({ player }) => player.standAt({ lat: 59.84, lon: 10.37 }));
  await app.advanceSeconds(2);
  await app.capture('position-no-road');
  await app.pressButton(app.t('override.choose'));
});

defineScenario('position-no-data', { driveId: null }, async (app) => {
  await app.setNetwork('hanging');
  await app.control(({ player }) => player.playDrive('motorway'));
  await app.advanceSeconds(2);
  await app.capture('position-loading-roads');
  await app.setNetwork('offline');
});

defineScenario('position-outside-norway', { driveId: null }, async (app) => {
  await app.control(({ player }) => player.standAt({ lat: 59.329, lon: 18.069 }));
  await app.advanceSeconds(2);
});

defineScenario('position-location-off', { locationAccess: 'denied' }, async (app) => {
  await app.capture('position-denied');
  await app.control(({ location }) => (location.access = 'approximate'));
  await app.advanceSeconds(5);
  await app.capture('position-approximate');
  await app.control(({ location }) => (location.access = 'servicesDisabled'));
  await app.advanceSeconds(5);
});
