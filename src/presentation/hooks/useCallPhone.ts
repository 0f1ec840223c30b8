import { Linking } from 'react-native';
import { useToast } from './useToast';

/** Returns a function that opens the dialer with an E.164 number or a short code. */
export function useCallPhone(): (phoneNumber: string) => void {
  const showToast = useToast();
  return phoneNumber => {
    Linking.openURL(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`).catch(() =>
      showToast(`This device can't place calls. The number is ${phoneNumber}.`, 'error'),
    );
  };
}
