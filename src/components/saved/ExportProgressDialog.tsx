import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportControl } from '@/hooks/saved/useExport';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ProgressBar } from '../ui/ProgressBar';

/** Open while the file is written, and closed before the share sheet appears. */
export function ExportProgressDialog({ control }: { control: ExportControl }): ReactElement {
  const { t } = useTranslation();
  const percent = control.percent ?? 100;
  return (
    <Dialog isOpen={percent < 100} onDismiss={control.cancelExport}>
      <AppText role='heading' variant='heading' isCentered>
        {t('export.progress')}
      </AppText>
      <AppText aria-hidden variant='display' isCentered isTabular>
        {percent}%
      </AppText>
      <ProgressBar fraction={percent / 100} label={t('export.progress')} />
      <Button variant='neutral' label={t('common.cancel')} onPress={control.cancelExport} />
    </Dialog>
  );
}
