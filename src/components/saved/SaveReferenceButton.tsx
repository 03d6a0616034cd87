import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanRecord } from '@/hooks/saved/useCanRecord';
import { useSaveReference } from '@/hooks/saved/useSaveReference';

import { ReferenceEntryDialog } from './ReferenceEntryDialog';
import { Button } from '../ui/Button';

export function SaveReferenceButton(): ReactElement {
  const { t } = useTranslation();
  const canRecord = useCanRecord();
  const { unconfirmedSnapshot, handleSave, handleConfirm, handleCancel } = useSaveReference();
  return (
    <>
      <Button
        icon={canRecord ? 'bookmark' : 'hourglass-outline'}
        label={t(canRecord ? 'saved.save' : 'saved.waiting')}
        isDisabled={!canRecord}
        onPress={handleSave}
      />
      {unconfirmedSnapshot && (
        <ReferenceEntryDialog
          snapshot={unconfirmedSnapshot}
          onConfirm={handleConfirm}
          onCancel={handleCancel}
        />
      )}
    </>
  );
}
