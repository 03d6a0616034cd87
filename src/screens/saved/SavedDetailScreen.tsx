import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormScrollContent } from '@/components/forms/FormScrollContent';
import { FormTextField } from '@/components/forms/FormTextField';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PushedScreen } from '@/components/ui/PushedScreen';
import type { SavedReference } from '@/domain/saved/savedReference';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useCloseWhen } from '@/hooks/common/useCloseWhen';
import { useSavedDetail } from '@/hooks/saved/useSavedDetail';
import { useSavedReferenceForm } from '@/hooks/saved/useSavedReferenceForm';
import { selectSavedReference } from '@/store/slices/savedSlice';
import { SPACING } from '@/theme/metrics';

import { LocationCard } from './LocationCard';
import { PhotoGallery } from './PhotoGallery';
import { RecordTable } from './RecordTable';
import type { ScreenProps } from '../screenProps';

interface SavedDetailProps {
  reference: SavedReference;
  isRenaming?: boolean;
}

function SavedDetail({ reference, isRenaming }: SavedDetailProps): ReactElement {
  const { t } = useTranslation();
  const { control, isDirty, handleSave } = useSavedReferenceForm(reference);
  const { hasAccess, handleNavigate, handleShare, handleDelete } = useSavedDetail(reference);
  // An edit that began before the license expired can still be saved.
  const isEditable = hasAccess || isDirty;
  return (
    <PushedScreen
      title={reference.name}
      headerAction={
        <IconButton
          icon='share-outline'
          color='primary'
          label={t('savedDetail.share')}
          onPress={handleShare}
        />
      }
    >
      <FormScrollContent>
        <LocationCard position={reference.position} />
        <PhotoGallery reference={reference} canAdd={hasAccess} />
        {isEditable ? (
          <>
            <FormTextField
              control={control}
              name='name'
              label={t('savedDetail.name')}
              autoFocus={isRenaming}
              selectTextOnFocus={isRenaming}
              returnKeyType='done'
            />
            <FormTextField
              control={control}
              name='note'
              label={t('savedDetail.note')}
              placeholder={t('savedDetail.notePlaceholder')}
              multiline
            />
          </>
        ) : (
          <Card style={styles.text}>
            <AppText selectable variant='heading'>
              {reference.name}
            </AppText>
            {reference.note !== '' && <AppText selectable>{reference.note}</AppText>}
          </Card>
        )}
        <RecordTable reference={reference} />
        {hasAccess && (
          <Button
            variant='dangerTonal'
            icon='trash-outline'
            label={t('savedDetail.delete')}
            onPress={handleDelete}
          />
        )}
      </FormScrollContent>
      {isEditable && (
        <ActionBar>
          {isDirty ? (
            <Button icon='checkmark' label={t('savedDetail.saveChanges')} onPress={handleSave} />
          ) : (
            <Button icon='navigate' label={t('savedDetail.navigate')} onPress={handleNavigate} />
          )}
        </ActionBar>
      )}
    </PushedScreen>
  );
}

export function SavedDetailScreen({
  route: { params },
}: ScreenProps<'SavedDetail'>): ReactElement | null {
  const reference = useAppSelector((state) => selectSavedReference(state, params.referenceId));
  useCloseWhen(reference === null);
  return (
    reference && (
      <SavedDetail key={reference.id} reference={reference} isRenaming={params.isRenaming} />
    )
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
});
