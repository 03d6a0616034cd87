import type { Translation } from '../../translation';
import type { navigate as english } from '../en/navigate';

export const navigate: Translation<typeof english> = {};
