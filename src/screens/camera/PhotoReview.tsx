import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormScrollContent } from '@/components/forms/FormScrollContent';
import { ReferenceEntryDialog } from '@/components/saved/ReferenceEntryDialog';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import {
  getPhotoPaths,
  MAX_COMMENT_LENGTH,
  type Photo,
  type PhotoDraft,
} from '@/domain/saved/savedReference';
import { joinDetails } from '@/domain/text/joinDetails';
import { usePhotoReview } from '@/hooks/camera/usePhotoReview';
import { SPACING } from '@/theme/metrics';

import { AttachmentPicker } from './AttachmentPicker';
import { StampPreview } from './StampPreview';

interface PhotoReviewProps {
  draft: PhotoDraft;
  onRetake(draft: PhotoDraft): void;
  onSaved(photo: Photo): void;
}

export function PhotoReview({ draft, onRetake, onSaved }: PhotoReviewProps): ReactElement {
  const { t } = useTranslation();
  const review = usePhotoReview(draft, onSaved);
  const isSaving = review.status === 'saving';
  const retakeButton = (
    <Button
      variant='neutral'
      label={t('camera.retake')}
      isDisabled={isSaving}
      onPress={() => onRetake(draft)}
      style={styles.retake}
    />
  );
  return (
    <>
      <FormScrollContent contentContainerStyle={styles.content}>
        <StampPreview path={getPhotoPaths(draft.id).capturePath} lines={review.stampLines} />
        <TextField
          label={joinDetails([
            t('camera.comment'),
            `${draft.comment.length}/${MAX_COMMENT_LENGTH}`,
          ])}
          accessibilityLabel={t('camera.comment')}
          placeholder={t('camera.commentPlaceholder')}
          value={draft.comment}
          error={review.commentError}
          editable={!isSaving}
          returnKeyType='done'
          onChangeText={(comment) => review.handleChange({ comment })}
        />
        <AttachmentPicker
          draft={draft}
          onChange={(savedRefId) => review.handleChange({ savedRefId })}
        />
      </FormScrollContent>
      {review.failureMessage !== null && (
        <View style={styles.failure}>
          <Banner
            tone='danger'
            icon='alert-circle'
            title={t('camera.saveFailed')}
            message={review.failureMessage}
          />
        </View>
      )}
      <ActionBar leading={retakeButton}>
        <Button
          label={t('camera.save')}
          isBusy={isSaving}
          isDisabled={review.commentError !== undefined}
          onPress={review.handleSave}
        />
      </ActionBar>
      {review.status === 'confirmingReference' && (
        <ReferenceEntryDialog
          snapshot={draft.snapshot}
          onConfirm={review.handleConfirm}
          onCancel={review.handleCancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: SPACING.sm },
  failure: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  retake: { paddingHorizontal: SPACING.xl },
});
