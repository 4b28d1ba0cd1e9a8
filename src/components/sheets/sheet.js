import {useEffect, useEffectEvent, useState} from 'react';
import {BackHandler, ScrollView, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import ActionSheet, {
  SheetManager,
  useSheetRef,
} from 'react-native-actions-sheet';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

const resolversBySheetId = new Map();
// The library gives every sheet the same zIndex, which would stack them in registration order.
let nextZIndex = 1000;

// Resolves to the value given to closeSheet, or to undefined when the sheet is dismissed. Only the
// latest call for a sheetId resolves, so a double tap does not act on the result twice.
export function showSheet(sheetId, payload) {
  return new Promise(resolve => {
    function handleClose(result) {
      if (resolversBySheetId.get(sheetId) === resolve) {
        resolve(result?.sheetResult);
      }
    }
    resolversBySheetId.set(sheetId, resolve);
    SheetManager.show(sheetId, {
      payload,
      context: 'global',
      onClose: handleClose,
    });
  });
}

// Returns closeSheet(result). The result is wrapped because the library drops falsy values.
export function useCloseSheet() {
  const sheetRef = useSheetRef();
  return sheetResult => sheetRef.current?.hide({sheetResult});
}

// The frame of every sheet. It is not a native modal, so dialogs, toasts and system pickers can
// appear above it. With hasUnsavedInput, dismissing asks first. Content that scrolls by itself sets
// isScrollable to false.
export function Sheet({
  title,
  footer,
  isScrollable = true,
  isDismissable = true,
  hasUnsavedInput = false,
  children,
}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const {height} = useWindowDimensions();
  const closeSheet = useCloseSheet();
  const [zIndex] = useState(() => nextZIndex++);
  const styles = useStyles();

  useEffect(() => {
    feedback.changeOpenSheetCount(1);
    return () => feedback.changeOpenSheetCount(-1);
  }, [feedback]);

  function confirmDiscard() {
    return feedback.requestConfirmation({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  async function dismissSheet() {
    if (isDismissable && (!hasUnsavedInput || (await confirmDiscard()))) {
      closeSheet();
    }
  }

  // The library's listener passes a press that it declines on to the navigator, which goes back.
  const handleBackPress = useEffectEvent(() => {
    dismissSheet();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ActionSheet
      isModal={false}
      zIndex={zIndex}
      defaultOverlayOpacity={0.45}
      closeOnPressBack={false}
      closeOnTouchBackdrop={false}
      onTouchBackdrop={dismissSheet}
      containerStyle={styles.container}
      backdropProps={{'aria-hidden': true}}>
      <View
        aria-modal
        onAccessibilityEscape={dismissSheet}
        style={[styles.frame, {maxHeight: height * 0.88}]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          {isDismissable && (
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('common.close')}
              onPress={dismissSheet}
            />
          )}
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    maxWidth: 560,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.raised,
  },
  frame: {flexShrink: 1},
  header: {
    minHeight: 60,
    paddingStart: 20,
    paddingEnd: 8,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1},
  content: {paddingHorizontal: 20, paddingBottom: 20, gap: 16},
  footer: {paddingHorizontal: 20, paddingBottom: 20, gap: 8},
}));
