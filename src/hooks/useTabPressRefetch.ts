import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

/** A tab stays mounted, so nothing else refetches its queries when the user returns to it. */
export function useTabPressRefetch(queryKey: QueryKey): void {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      navigation.addListener('tabPress', () => void queryClient.invalidateQueries({ queryKey })),
    [navigation, queryClient, queryKey],
  );
}
