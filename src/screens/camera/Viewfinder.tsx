import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ScreenState } from '@/components/ui/ScreenState';
import type { CameraSession } from '@/hooks/camera/useCamera';
import { useLiveCaption } from '@/hooks/camera/useLiveCaption';
import { useViewfinder } from '@/hooks/camera/useViewfinder';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { CameraControls } from './CameraControls';

/** The sensor's shape. iOS crops the photo to the preview, so any other would lose pixels. */
const PREVIEW_ASPECT_RATIO = 3 / 4;

function LiveCaption(): ReactElement {
  const styles = useStyles();
  const { title, details, isReliable } = useLiveCaption();
  return (
    <View accessible style={styles.caption}>
      <AppText variant='title' numberOfLines={1} adjustsFontSizeToFit isCentered isTabular>
        {title}
      </AppText>
      <AppText
        variant='caption'
        color={isReliable ? 'textSecondary' : 'warning'}
        isCentered
        isTabular
      >
        {details}
      </AppText>
    </View>
  );
}

export function Viewfinder({ session }: { session: CameraSession }): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const styles = useStyles();
  const [previewWidth, setPreviewWidth] = useState(0);
  const { cameraRef, status, handleReady, handleError, handleRetry, handleShutter } = useViewfinder(
    session.handleCapture,
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setPreviewWidth(Math.min(layout.width, layout.height * PREVIEW_ASPECT_RATIO));
  }

  if (status === 'failed') {
    return (
      <ScreenState
        icon='camera-outline'
        tone='danger'
        title={t('camera.unavailableTitle')}
        message={t('camera.unavailableMessage')}
      >
        <Button isCompact label={t('common.retry')} onPress={handleRetry} />
      </ScreenState>
    );
  }
  return (
    <>
      <View onLayout={handleLayout} style={styles.previewArea}>
        <View style={[styles.preview, { width: previewWidth }]}>
          <camera.Preview
            ref={cameraRef}
            flashMode={session.flashMode}
            onReady={handleReady}
            onError={handleError}
          />
          {session.lastReference && (
            <View role='alert' aria-live='polite' style={styles.confirmation}>
              <Chip
                tone='success'
                icon='checkmark-circle'
                label={t('camera.savedTo', { name: session.lastReference.name })}
              />
            </View>
          )}
        </View>
      </View>
      <LiveCaption />
      <CameraControls session={session} isBusy={status !== 'ready'} onShutter={handleShutter} />
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  previewArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.sm,
  },
  preview: {
    position: 'absolute',
    aspectRatio: PREVIEW_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: palette.surface,
  },
  confirmation: { flexDirection: 'row', justifyContent: 'center', padding: SPACING.md },
  caption: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
