import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { getApproximatePoint } from '@/domain/saved/recordedPosition';
import type { PhotoDraft } from '@/domain/saved/savedReference';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { selectSavedReference } from '@/store/slices/savedSlice';
import { createStylesHook } from '@/theme/createStylesHook';
import { MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { AttachmentOptions } from './AttachmentOptions';

interface AttachmentPickerProps {
  draft: PhotoDraft;
  onChange(savedRefId: string | null): void;
}

/** Shows which reference the photo will be attached to, and lets the user choose another. */
export function AttachmentPicker({ draft, onChange }: AttachmentPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const reference = useAppSelector((state) => selectSavedReference(state, draft.savedRefId));

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(savedRefId: string | null): void {
    setIsOpen(false);
    onChange(savedRefId);
  }

  return (
    <>
      <Touchable onPress={handleOpen} style={styles.row}>
        <Icon name={reference ? 'bookmark' : 'bookmark-outline'} color='primary' />
        <AppText variant='bodyStrong' numberOfLines={2} style={styles.label}>
          {reference ? t('camera.attachTo', { name: reference.name }) : t('camera.attachToNew')}
        </AppText>
        <Icon name='chevron-forward' size={18} />
      </Touchable>
      <Dialog isOpen={isOpen} onDismiss={() => setIsOpen(false)}>
        <AttachmentOptions
          origin={getApproximatePoint(draft.snapshot)}
          selectedId={reference?.id ?? null}
          onSelect={handleSelect}
        />
      </Dialog>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    minHeight: MAIN_ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  label: { flex: 1 },
}));
