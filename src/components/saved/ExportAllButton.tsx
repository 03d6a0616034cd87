import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/common/useAppStore';
import { useExport } from '@/hooks/saved/useExport';
import { selectSavedReferences } from '@/store/slices/savedSlice';

import { ExportProgressDialog } from './ExportProgressDialog';
import { Button } from '../ui/Button';

/** Shares all of the user's references and photos as one KMZ file. */
export function ExportAllButton(): ReactElement {
  const { t } = useTranslation();
  const references = useAppSelector(selectSavedReferences);
  const control = useExport();
  return (
    <>
      <Button
        variant='tonal'
        icon='share-outline'
        label={t('export.all')}
        isDisabled={references.length === 0}
        onPress={() => control.startExport(references, 'kmz')}
      />
      <ExportProgressDialog control={control} />
    </>
  );
}
