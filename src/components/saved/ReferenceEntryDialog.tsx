import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { PositionSnapshot, RecordedPosition } from '@/domain/saved/recordedPosition';
import { useReferenceEntry } from '@/hooks/saved/useReferenceEntry';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { IconCircle } from '../ui/IconCircle';
import { TextField } from '../ui/TextField';

interface ReferenceEntryDialogProps {
  snapshot: PositionSnapshot;
  onConfirm(position: RecordedPosition): void;
  onCancel(): void;
}

/** Asks the user to confirm or correct a reference that was not measured. */
export function ReferenceEntryDialog({
  snapshot,
  onConfirm,
  onCancel,
}: ReferenceEntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const { fallback, ...entry } = useReferenceEntry(snapshot, onConfirm);
  const task = entry.hasSuggestion ? 'confirm' : 'enter';
  return (
    <Dialog isOpen onDismiss={entry.isEdited ? Keyboard.dismiss : onCancel}>
      <View style={styles.header}>
        <IconCircle name='create-outline' tone='warning' />
        <AppText role='heading' variant='heading' style={styles.title}>
          {t(`referenceEntry.${task}Title`)}
        </AppText>
      </View>
      <AppText color='textSecondary'>{t(`referenceEntry.${task}Message`)}</AppText>
      <TextField
        label={t('referenceEntry.label')}
        hint={entry.hasSuggestion ? undefined : t('referenceEntry.hint')}
        // Paper's portal renders a frame late, which makes the cursor of a controlled field jump.
        defaultValue={entry.suggestedText}
        error={entry.error}
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='done'
        onChangeText={entry.handleTextChange}
        onSubmitEditing={entry.handleSubmit}
      />
      <ButtonRow>
        <Button variant='neutral' label={t('common.cancel')} onPress={onCancel} />
        <Button
          label={t('referenceEntry.confirm')}
          isBusy={entry.isResolving}
          onPress={entry.handleSubmit}
        />
      </ButtonRow>
      {fallback && (
        <Button
          variant='plain'
          isCompact
          label={t('referenceEntry.useLastKnown')}
          onPress={() => onConfirm(fallback)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
