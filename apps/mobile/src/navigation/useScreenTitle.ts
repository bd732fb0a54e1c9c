import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Replaces the header title of the route's options once `title` is known. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);
}
