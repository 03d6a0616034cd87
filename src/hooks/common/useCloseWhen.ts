import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen once `isObsolete`, as when the record that it shows is deleted. */
export function useCloseWhen(isObsolete: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isObsolete && isFocused) navigation.goBack();
  }, [isObsolete, isFocused, navigation]);
}
