import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {FADED_OPACITY, isItemFaded} from '../../rendering/page_content';
import {MenuItemTouchable} from '../controls/menus';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';
import {TOUCH_TARGET} from '../theme/theme';
import {getChipAccessibilityLabel} from './chip_labels';
import {ChipPill} from './chip_pill';

// The box is at least TOUCH_TARGET in both directions, centred on the chip.
function getTargetBox(chip, scale) {
  const width = Math.max(chip.w * scale, TOUCH_TARGET);
  const height = Math.max(chip.h * scale, TOUCH_TARGET);
  return {
    left: (chip.x + chip.w / 2) * scale - width / 2,
    top: (chip.y + chip.h / 2) * scale - height / 2,
    width,
    height,
  };
}

function isChipFaded(chip, {video_id: videoId, fade_time_ms: timeMs}) {
  return timeMs !== null && isItemFaded(chip, {videoId, timeMs});
}

const TimestampChip = observer(function TimestampChip({
  editor,
  pageId,
  chip,
  scale,
}) {
  const {t} = useTranslation();
  const {playback} = useStore();
  const {left, top, width, height} = getTargetBox(chip, scale);
  // As a computed value, it renders the chip when it changes rather than at every tick.
  const isFaded = computed(() => isChipFaded(chip, playback)).get();
  const target = editor.editing_target;
  const isEditRequested =
    target?.page_id === pageId && target.element_id === chip.id;

  useEffect(() => {
    if (isEditRequested) {
      editor.endElementEditing();
      showSheet('timestamp', {pageId, chip});
    }
  }, [isEditRequested, editor, pageId, chip]);

  function handlePress() {
    // While the pen is down, a touch is the writing hand.
    if (!editor.is_writing) {
      playback.playFromItem(chip);
    }
  }

  const actions = [
    {
      id: 'edit',
      title: t('common.edit'),
      icon: 'edit',
      onSelect: () => showSheet('timestamp', {pageId, chip}),
    },
    {
      id: 'delete',
      title: t('common.delete'),
      icon: 'delete',
      isDestructive: true,
      onSelect: () => playback.chips.deleteChip(pageId, chip.id),
    },
  ];

  return (
    <View
      style={[
        styles.frame,
        {left, top, transform: [{rotate: `${chip.rotation}deg`}]},
        isFaded && styles.faded,
      ]}>
      <MenuItemTouchable
        actions={actions}
        aria-label={getChipAccessibilityLabel(chip.payload, t)}
        onPress={handlePress}
        style={[styles.target, {width, height}]}>
        <ChipPill
          payload={chip.payload}
          width={chip.w * scale}
          height={chip.h * scale}
        />
      </MenuItemTouchable>
    </View>
  );
});

export const TimestampChips = observer(function TimestampChips({
  editor,
  page,
  scale,
}) {
  return page.items
    .filter(item => item.kind === 'timestamp')
    .map(chip => (
      <TimestampChip
        key={chip.id}
        editor={editor}
        pageId={page.id}
        chip={chip}
        scale={scale}
      />
    ));
});

const styles = StyleSheet.create({
  frame: {position: 'absolute'},
  faded: {opacity: FADED_OPACITY},
  target: {alignItems: 'center', justifyContent: 'center'},
});
