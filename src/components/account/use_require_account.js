import {useNavigation} from '@react-navigation/native';
import {useStore} from '../hooks/store_context';

// Returns requireAccount(), which shows sign-in if necessary. It resolves to whether the user is
// signed in, once they are back where they were.
export function useRequireAccount() {
  const {account} = useStore();
  const navigation = useNavigation();

  return async function requireAccount() {
    if (account.is_signed_in) {
      return true;
    }
    navigation.navigate('AccountStack');
    return account.beginSignInRequest();
  };
}
