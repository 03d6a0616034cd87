import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanRecord } from '@/hooks/saved/useCanRecord';
import { useSaveReference } from '@/hooks/saved/useSaveReference';

import { ReferenceEntryDialog } from './ReferenceEntryDialog';
import { ActionTile } from '../ui/ActionTile';
import { Button } from '../ui/Button';

/** `isTile` gives it the shape of the tiles that it shares a row with on a short phone. */
export function SaveReferenceButton({ isTile }: { isTile?: boolean }): ReactElement {
  const { t } = useTranslation();
  const canRecord = useCanRecord();
  const { unconfirmedSnapshot, handleSave, handleConfirm, handleCancel } = useSaveReference();
  const action = {
    icon: canRecord ? 'bookmark' : 'hourglass-outline',
    isDisabled: !canRecord,
    onPress: handleSave,
  } as const;
  return (
    <>
      {isTile ? (
        <ActionTile
          isPrimary
          label={t(canRecord ? 'saved.saveShort' : 'saved.waitingShort')}
          {...action}
        />
      ) : (
        <Button label={t(canRecord ? 'saved.save' : 'saved.waiting')} {...action} />
      )}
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
