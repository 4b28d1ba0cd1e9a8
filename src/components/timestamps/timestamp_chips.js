import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {FADED_OPACITY} from '../../rendering/page_content';
import {Touchable} from '../controls/touchable';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';
import {TOUCH_TARGET} from '../theme/theme';
import {getChipAccessibilityLabel} from './chip_labels';
import {ChipPill} from './chip_pill';

// The box is at least TOUCH_TARGET in both directions, centred on the chip.
function getTargetStyle(chip, scale) {
  const width = Math.max(chip.w * scale, TOUCH_TARGET);
  const height = Math.max(chip.h * scale, TOUCH_TARGET);
  return {
    left: (chip.x + chip.w / 2) * scale - width / 2,
    top: (chip.y + chip.h / 2) * scale - height / 2,
    width,
    height,
    transform: [{rotate: `${chip.rotation}deg`}],
  };
}

// A chip appears at the time that it shows, which can precede the time of its insertion.
function isChipFaded({payload}, {video_id: videoId, fade_time_ms: timeMs}) {
  return (
    timeMs !== null &&
    payload.videoId === videoId &&
    payload.seconds * 1000 > timeMs
  );
}

// The page's pointer input handles touches on a chip, so that a palm never seeks. The handlers here
// serve screen readers.
const TimestampChip = observer(function TimestampChip({
  editor,
  pageId,
  chip,
  scale,
}) {
  const {t} = useTranslation();
  const {playback} = useStore();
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

  return (
    <Touchable
      aria-label={getChipAccessibilityLabel(chip.payload, t)}
      accessibilityActions={[{name: 'edit', label: t('timestamps.edit')}]}
      onAccessibilityAction={() => editor.beginElementEditing(pageId, chip.id)}
      onPress={() => playback.playFromItem(chip)}
      style={[
        styles.target,
        getTargetStyle(chip, scale),
        isFaded && styles.faded,
      ]}>
      <ChipPill
        payload={chip.payload}
        width={chip.w * scale}
        height={chip.h * scale}
      />
    </Touchable>
  );
});

export const TimestampChips = observer(function TimestampChips({
  editor,
  page,
  scale,
}) {
  const liftedIds = editor.lifted_item_ids;
  return page.chips
    .filter(chip => !liftedIds.has(chip.id))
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
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: {opacity: FADED_OPACITY},
});
