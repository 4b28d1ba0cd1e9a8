import {useTranslation} from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

// children need an opaque background. In a recycling list, set key to the item's id. The action is
// hidden from screen readers, which reach Delete through the item's menu.
export function SwipeToDelete({onDelete, style, children}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const styles = useStyles();

  function renderAction(_progress, _translation, swipeable) {
    function handlePress() {
      swipeable.close();
      feedback.runReportingErrors(onDelete);
    }
    return (
      <Touchable aria-hidden onPress={handlePress} style={styles.action}>
        <Icon name="delete" color="onDanger" />
        <AppText variant="label" color="onDanger">
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      renderRightActions={renderAction}
      overshootRight={false}
      containerStyle={style}>
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  action: {
    minWidth: 88,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
