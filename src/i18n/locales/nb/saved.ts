import type { Translation } from '../../translation';
import type { saved as english } from '../en/saved';

export const saved: Translation<typeof english> = {};
