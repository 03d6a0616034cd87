import type { Translation } from '../../translation';
import type { offline as english } from '../en/offline';

export const offline: Translation<typeof english> = {};
