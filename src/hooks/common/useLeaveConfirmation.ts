import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { type ConfirmRequest, useConfirm } from './useConfirm';

/** While `hasUnsavedWork`, the screen closes only if the user confirms `request`. */
export function useLeaveConfirmation(
  hasUnsavedWork: boolean,
  request: ConfirmRequest,
  onLeave?: () => Promise<unknown>,
): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (!(await requestConfirmation(request))) return;
    await onLeave?.();
    navigation.dispatch(data.action);
  });
}
