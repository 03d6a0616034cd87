import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenState } from '../ui/ScreenState';

/** Replaces the whole app after a rendering error or a failed start. */
export function FailureScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame edges={['top', 'bottom']}>
      <ScreenState
        icon='alert-circle-outline'
        tone='danger'
        title={t('common.failureTitle')}
        message={t('common.failureMessage')}
      >
        <Button isCompact label={t('common.retry')} onPress={onRetry} />
      </ScreenState>
    </ScreenFrame>
  );
}
