import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DarkScreen } from '@/components/ui/DarkScreen';
import { PushedScreen } from '@/components/ui/PushedScreen';
import { useCamera } from '@/hooks/camera/useCamera';

import { PhotoReview } from './PhotoReview';
import { Viewfinder } from './Viewfinder';
import type { ScreenProps } from '../screenProps';

export function CameraScreen({ route: { params } }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const session = useCamera(params?.referenceId ?? null);
  const { draft, handleRetake, handleSaved } = session;

  // A mounted preview keeps the camera running, also under another screen.
  return (
    <DarkScreen>
      <PushedScreen exit='close' title={t('camera.title')}>
        {draft === null ? (
          isFocused && <Viewfinder session={session} />
        ) : (
          <PhotoReview draft={draft} onRetake={handleRetake} onSaved={handleSaved} />
        )}
      </PushedScreen>
    </DarkScreen>
  );
}
