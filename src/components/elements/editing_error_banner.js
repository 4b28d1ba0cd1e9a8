import {ScrollView, StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {isTextAtPageEnd} from '../../stores/elements/text_fitting';
import {Banner} from '../feedback/banner';
import {useStore} from '../hooks/store_context';

// Says that a change was refused, or that the text has no room to grow downwards.
export const EditingErrorBanner = observer(function EditingErrorBanner() {
  const {t} = useTranslation();
  const {elements, feedback} = useStore();
  const {editing_error: error, edited_element: element} = elements;
  const isAtPageEnd = isTextAtPageEnd(element) && elements.editor.can_add_page;
  if (!error && !isAtPageEnd) {
    return null;
  }
  const addPageAction = {
    label: t('viewport.addPage'),
    onPress: () => elements.continueOnNewPage(),
  };
  // With large text above a phone's keyboard, the whole banner would leave no room for the page.
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={styles.frame}>
      <Banner
        isError={Boolean(error)}
        icon={error ? 'warning' : 'info'}
        message={
          error ? feedback.getErrorMessage(error) : t('elements.pageEnd')
        }
        action={isAtPageEnd ? addPageAction : undefined}
        style={styles.banner}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  frame: {flexGrow: 0, maxHeight: '40%'},
  banner: {borderRadius: 0},
});
