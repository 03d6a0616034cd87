import { defineScenario } from '../screenshots/defineScenario';

defineScenario('position-matched', {});

defineScenario('position-waiting', { driveId: null });

defineScenario('position-denied', { locationAccess: 'denied' });

defineScenario('position-uncertain', {}, async (app) => {
  await app.control(({ player }) => (player.accuracyMeters = 45));
  await app.advanceSeconds(2);
});
