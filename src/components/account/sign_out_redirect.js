import {useEffect} from 'react';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../hooks/store_context';

// Shows Account when the server ends the session.
export const SignOutRedirect = observer(function SignOutRedirect() {
  const isExpired = useStore().account.expired_email !== null;
  const navigation = useNavigation();

  useEffect(() => {
    if (isExpired) {
      SheetManager.hideAll();
      navigation.navigate('AccountStack');
    }
  }, [isExpired, navigation]);

  return null;
});
