import type { ReactElement } from 'react';

import { Banner } from '../ui/Banner';

interface RequestErrorBannerProps {
  title: string;
  /** Nothing is shown without one. */
  error: string | undefined;
}

export function RequestErrorBanner({ title, error }: RequestErrorBannerProps): ReactElement | null {
  if (error === undefined) return null;
  return <Banner tone='danger' icon='alert-circle-outline' title={title} message={error} />;
}
