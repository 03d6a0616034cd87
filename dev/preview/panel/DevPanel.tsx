import { type ReactElement, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import './devPanel.css';
import { DriveControls } from './DriveControls';
import { PhoneControls } from './PhoneControls';
import type { Preview } from '../launchPreview';

interface DevPanelProps {
  preview: Preview;
  isOpen?: boolean;
}

export function DevPanel({ preview, isOpen }: DevPanelProps): ReactElement {
  return (
    <details className='dev-panel' open={isOpen}>
      <summary>Dev</summary>
      <ErrorBoundary
        fallbackRender={({ error }) => (
          <p role='alert'>The dev server sent no drives ({String(error)}). Reload to try again.</p>
        )}
      >
        <Suspense>
          <DriveControls preview={preview} />
        </Suspense>
      </ErrorBoundary>
      <PhoneControls preview={preview} />
    </details>
  );
}
