import type { UnknownAction } from '@reduxjs/toolkit';

import type { SavedReference } from '@/domain/saved/savedReference';
import { savedLoadCompleted, savedLoadFailed, savedLoadStarted } from '@/store/slices/savedSlice';

import { createRecordedPosition, createSavedReference } from '../../test/fixtures/savedReferences';
import { DEV_EMAILS } from '../logins';
import { defineScenario, type ScenarioDriver } from '../screenshots/defineScenario';

const LONG_COMMENT =
  'Rekkverket på høyre side er påkjørt over 12 meter, og tre stolper må skiftes før vinteren. Skiltet mot Kárášjohka og Čáhcesuolu (đ ŋ ŧ ž) står skjevt. Løs grus i grøfta, se også bildet fra østsiden.';

async function takePhoto(app: ScenarioDriver, comment: string): Promise<void> {
  await app.pressButton(app.t('camera.shutter'));
  await app.fillField(app.t('camera.comment'), comment);
}

async function savePhoto(app: ScenarioDriver): Promise<void> {
  await app.pressButton(app.t('camera.save'));
  await app.page.getByRole('button', { name: app.t('camera.shutter'), disabled: false }).waitFor();
}

async function openCamera(app: ScenarioDriver): Promise<void> {
  await app.pressButton(app.t('camera.title'));
  await app.page.getByRole('button', { name: app.t('camera.shutter'), disabled: false }).waitFor();
}

async function savePhotos(app: ScenarioDriver, comments: string[]): Promise<void> {
  await openCamera(app);
  for (const comment of comments) {
    await takePhoto(app, comment);
    await savePhoto(app);
  }
  await app.pressButton(app.t('common.close'));
}

async function saveReference(app: ScenarioDriver): Promise<void> {
  await app.pressButton(app.t('saved.saveShort'));
  await app.page.getByRole('alert').last().click();
}

async function dispatchAction(app: ScenarioDriver, action: UnknownAction): Promise<void> {
  await app.control(({ store }, argument) => store.dispatch(argument), action);
}

function createUnusualReferences(): SavedReference[] {
  const longestPosition = createRecordedPosition(
    { quality: 'manual', fix: null },
    {
      roadNumber: 39,
      section: 100,
      subsection: 880,
      streetName: 'Kyststamvegen over Nordhordlandsbrua',
      referencePart: { kind: 'KD', number: 14, anchorMeter: 17223 },
    },
  );
  return [
    createSavedReference({
      name: LONG_COMMENT.slice(0, 80),
      note: LONG_COMMENT,
      position: longestPosition,
    }),
    createSavedReference({
      id: 'off-road',
      createdAt: '2025-09-24T12:30:00.000Z',
      position: createRecordedPosition({ road: null }),
    }),
  ];
}

defineScenario('saved-load-failed', {}, async (app) => {
  await app.openTab('Saved');
  await app.capture('saved-empty');
  await dispatchAction(app, savedLoadStarted(null));
  await app.capture('saved-loading');
  await dispatchAction(app, savedLoadFailed());
});

defineScenario('saved-locked-detail', { email: DEV_EMAILS.expired }, async (app) => {
  await dispatchAction(
    app,
    savedLoadCompleted({ references: createUnusualReferences(), draft: null }),
  );
  await app.openTab('Saved');
  await app.capture('saved-locked-list');
  await app.pressButton(/Pothole/);
  await app.capture('saved-locked-off-road');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(/Rekkverket/);
});

defineScenario('saved-list-and-detail', {}, async (app) => {
  const { page, t } = app;
  await savePhotos(app, ['Damaged sign']);
  await app.control(({ player }) => (player.accuracyMeters = 45));
  await app.advanceSeconds(10);
  await saveReference(app);
  await app.control(({ player }) => (player.accuracyMeters = 4));
  await app.advanceSeconds(50);
  await saveReference(app);
  await app.advanceSeconds(10);
  await savePhotos(app, ['Crack in railing', 'Loose post']);

  await app.openTab('Saved');
  await app.capture('saved-list');
  await app.fillField(t('saved.search'), 'culvert');
  await app.capture('saved-no-matches');
  await app.fillField(t('saved.search'), '');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await app.capture('saved-selected');
  await app.pressButton(t('saved.moreActions'));
  await app.capture('saved-menu');
  await app.pressButton(t('saved.deleteSelected'));
  await app.capture('saved-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('saved.selectAll'));
  await app.pressButton(t('saved.selectNone'));

  await app.pressButton(/Crack in railing/);
  await app.capture('saved-detail');
  await app.pressButton(t('gallery.position', { number: 2, total: 2 }));
  await app.capture('saved-photo');
  await page.getByRole('img', { name: /Loose post/ }).dblclick();
  await app.capture('saved-photo-zoomed');
  await app.pressButton(t('common.close'));
  await page.getByRole('button', { name: t('savedDetail.delete') }).scrollIntoViewIfNeeded();
});

defineScenario('saved-edit-invalid', {}, async (app) => {
  await app.pressButton(app.t('saved.saveShort'));
  await app.capture('saved-toast');
  await app.pressButton(app.t('saved.edit'));
  await app.fillField(app.t('savedDetail.note'), LONG_COMMENT);
  await app.fillField(app.t('savedDetail.name'), '');
  await app.pressButton(app.t('savedDetail.saveChanges'));
});

defineScenario('saved-confirm-invalid', {}, async (app) => {
  await app.control(({ player }) => (player.hasSignal = false));
  await app.advanceSeconds(8);
  await app.pressButton(app.t('saved.saveShort'));
  await app.capture('saved-confirm');
  await app.fillField(app.t('referenceEntry.label'), 'EV18 S50D1 m99999');
  await app.pressButton(app.t('referenceEntry.confirm'));
});

defineScenario('saved-export-progress', {}, async (app) => {
  await savePhotos(app, ['Crack in railing']);
  await app.openTab('Saved');
  await app.control(({ files }) => void (files.readBytes = () => new Promise(() => {})));
  await app.pressButton(app.t('saved.selectAll'));
  await app.pressButton(app.t('saved.moreActions'));
  await app.pressButton(app.t('export.kmz'));
});

defineScenario('camera-disk-full', {}, async (app) => {
  await openCamera(app);
  await app.capture('camera-viewfinder');
  await takePhoto(app, 'Crack in railing');
  await app.capture('camera-review');
  await savePhoto(app);
  await app.capture('camera-saved');
  await app.control(({ camera }) => (camera.captureSize = { width: 1600, height: 1200 }));
  await takePhoto(app, LONG_COMMENT);
  await app.pressButton(app.t('camera.attachTo', { name: 'Crack in railing' }));
  await app.capture('camera-attach');
  await app.pressButton(app.t('camera.newReference'));
  await app.control(({ files }) => (files.freeBytes = 0));
  await app.pressButton(app.t('camera.save'));
  await app.page.getByText(app.t('saved.diskFull')).waitFor();
});

defineScenario('camera-no-signal-review', {}, async (app) => {
  await app.control(({ player }) => (player.hasSignal = false));
  await app.advanceSeconds(8);
  await openCamera(app);
  await app.capture('camera-no-signal');
  await takePhoto(app, '');
});

defineScenario('camera-last-known-photo', {}, async (app) => {
  await app.control(({ player }) => (player.hasSignal = false));
  await app.advanceSeconds(8);
  await openCamera(app);
  await takePhoto(app, 'Water leak');
  await app.pressButton(app.t('camera.save'));
  await app.fillField(app.t('referenceEntry.label'), 'EV18 S50D1 m99999');
  await app.pressButton(app.t('referenceEntry.confirm'));
  await app.pressButton(app.t('referenceEntry.useLastKnown'));
  await app.page.getByRole('button', { name: app.t('camera.lastPhoto') }).waitFor();
  await app.pressButton(app.t('common.close'));
  await app.openTab('Saved');
  await app.capture('camera-last-known-list');
  await app.pressButton(/Water leak/);
  await app.capture('camera-last-known-detail');
  await app.pressButton(app.t('gallery.position', { number: 1, total: 1 }));
});

defineScenario('camera-unavailable', {}, async (app) => {
  await app.control(({ camera }) => (camera.isGranted = false));
  await app.pressButton(app.t('camera.title'));
  await app.capture('camera-denied');
  await app.pressButton(app.t('common.openSettings'));
  await app.control(
    ({ camera }) => void Object.assign(camera, { isGranted: true, isAvailable: false }),
  );
  await app.pressButton(app.t('camera.title'));
  await app.page.getByText(app.t('camera.unavailableTitle')).waitFor();
});
