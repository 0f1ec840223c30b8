import { CommonActions, useNavigation } from '@react-navigation/native';
import isEqual from 'react-fast-compare';
import type { Routes } from '../../navigation/types';

type LinkedRouteName = 'Conversation' | 'ListingDetail' | 'LostFoundDetail';

/**
 * A thread and its subject link to each other, so a link goes back if its target is the previous
 * screen. `pop` alone compares only route names, and would replace any earlier listing or thread.
 */
export function useOpenLinkedScreen() {
  const navigation = useNavigation();
  return <Name extends LinkedRouteName>(name: Name, params: Routes[Name]): void => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const isPrevious = previousRoute?.name === name && isEqual(previousRoute.params, params);
    navigation.dispatch(CommonActions.navigate(name, params, { pop: isPrevious }));
  };
}
