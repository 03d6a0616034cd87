import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Notice } from '@/store/notice';

const DURATION_MS = 4000;
const DURATION_WITH_ACTIONS_MS = 7000;

export interface ToastContent extends Notice {
  actions?: { label: string; onPress(): void }[];
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: content.actions ? DURATION_WITH_ACTIONS_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
}
