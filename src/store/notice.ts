import { createAction } from '@reduxjs/toolkit';

export interface Notice {
  tone: 'primary' | 'success' | 'warning' | 'danger';
  title: string;
  message?: string;
}

/** A translated message for the user, shown as a toast. */
export const noticeRaised = createAction<Notice>('notice/raised');
