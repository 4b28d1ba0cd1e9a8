import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {Banner} from '../feedback/banner';
import {useStore} from '../hooks/store_context';

export const EditingErrorBanner = observer(function EditingErrorBanner() {
  const {elements, feedback} = useStore();
  const error = elements.editing_error;
  return (
    error && (
      <Banner
        isError
        icon="warning"
        message={feedback.getErrorMessage(error)}
        style={styles.banner}
      />
    )
  );
});

const styles = StyleSheet.create({
  banner: {borderRadius: 0},
});
