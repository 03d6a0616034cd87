import { createAction } from '@reduxjs/toolkit';

import type { Tone } from '@/theme/palettes';

export interface Notice {
  tone: Exclude<Tone, 'neutral'>;
  title: string;
  message?: string;
}

/** A translated message for the user, shown as a toast. */
export const noticeRaised = createAction<Notice>('notice/raised');
