import {useLocale} from '@react-navigation/native';

// Returns a TextInput style. Unlike Text, TextInput does not mirror its alignment.
export function useInputAlignment() {
  return {textAlign: useLocale().direction === 'rtl' ? 'right' : 'left'};
}
