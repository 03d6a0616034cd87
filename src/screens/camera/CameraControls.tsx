import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Thumbnail } from '@/components/saved/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { CameraSession } from '@/hooks/camera/useCamera';
import { useCanRecord } from '@/hooks/saved/useCanRecord';
import type { FlashMode } from '@/services/camera';
import { createStylesHook } from '@/theme/createStylesHook';
import { MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

const FLASH_ICONS: Record<FlashMode, IconName> = {
  auto: 'flash-outline',
  on: 'flash',
  off: 'flash-off-outline',
};

interface CameraControlsProps {
  session: CameraSession;
  isBusy: boolean;
  onShutter(): void;
}

export function CameraControls({ session, isBusy, onShutter }: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const styles = useStyles();
  const canRecord = useCanRecord();
  const { flashMode, lastReference, handleFlashToggle } = session;
  const lastPhoto = lastReference?.photos.at(-1);
  const flashColor = flashMode === 'on' ? 'warning' : 'text';
  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        {lastPhoto && (
          <Touchable
            aria-label={t('camera.lastPhoto')}
            onPress={() =>
              navigation.navigate('SavedPhoto', {
                referenceId: lastPhoto.savedRefId,
                photoId: lastPhoto.id,
              })
            }
          >
            <Thumbnail photo={lastPhoto} />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={t('camera.shutter')}
        aria-busy={isBusy}
        disabled={isBusy || !canRecord}
        onPress={onShutter}
        style={[styles.shutterRing, !canRecord && styles.disabled]}
      >
        <View style={styles.shutter}>
          {isBusy && <ActivityIndicator color={palette.background} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        <Touchable
          aria-label={t('camera.flash', { mode: t(`camera.${flashMode}`) })}
          onPress={handleFlashToggle}
          style={styles.flash}
        >
          <Icon name={FLASH_ICONS[flashMode]} color={flashColor} />
          <AppText variant='label' color={flashColor}>
            {t(`camera.${flashMode}`)}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  controls: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.lg },
  side: { flex: 1, alignItems: 'center' },
  shutterRing: {
    width: 84,
    height: 84,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: palette.text,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text,
  },
  disabled: { opacity: 0.35 },
  flash: {
    minWidth: MAIN_ACTION_HEIGHT,
    minHeight: MAIN_ACTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: palette.inset,
  },
}));
