import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {TOOLBAR_HEIGHT} from '../../utils/editor_layout';
import {IconButton} from '../controls/icon_button';
import {ElementOptions} from '../elements/element_options';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';
import {TimestampButton} from '../timestamps/timestamp_button';
import {InsertSheetButton} from './insert_buttons';
import {QuickStyles} from './quick_styles';
import {ToolButtons} from './tool_buttons';

// Shows the drawing tools, or the options of the element that is being edited.
// placement is 'top', 'bottom' or 'header'.
export const Toolbar = observer(function Toolbar({
  editor,
  placement,
  hasInsertButton,
}) {
  const {t} = useTranslation();
  const {elements} = useStore();
  const styles = useStyles();
  const element = elements.edited_element;
  return (
    <View
      role="toolbar"
      style={[
        styles.bar,
        styles[placement],
        element && placement === 'header' && styles.headerWithoutTitle,
      ]}>
      {element ? (
        <>
          <IconButton
            icon="check"
            color="onAccent"
            label={t('common.done')}
            onPress={() => elements.finishEditing()}
            style={styles.doneButton}
          />
          <ElementOptions key={element.id} element={element} />
        </>
      ) : (
        <>
          <ToolButtons />
          {hasInsertButton && <InsertSheetButton editor={editor} />}
          {placement !== 'header' && <QuickStyles />}
        </>
      )}
      <TimestampButton />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.divider,
  },
  top: {height: TOOLBAR_HEIGHT, borderBottomWidth: StyleSheet.hairlineWidth},
  bottom: {height: TOOLBAR_HEIGHT, borderTopWidth: StyleSheet.hairlineWidth},
  header: {paddingHorizontal: 4},
  headerWithoutTitle: {flexBasis: '100%', flexShrink: 1},
  doneButton: {backgroundColor: colors.accent},
}));
