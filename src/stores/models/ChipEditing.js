import {getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import {getItemBounds} from '../../ink/item_bounds';
import {CHIP_STYLE, measureChipSize} from '../../rendering/element_layout';
import {parseChipLabel, parseChipTime} from '../../utils/chip_input';
import {fitChipWidth, placeChip} from '../../utils/chip_layout';
import {getSeekSeconds} from '../../utils/timestamps';

const MIN_VISIBLE_LABEL_LENGTH = 6;

// The last pen position, or null if the user has since left its page.
function findPenPosition({last_pen_position, current_page, visible_areas}) {
  const shownPageIds = [
    current_page.id,
    ...visible_areas.map(area => area.pageId),
  ];
  return shownPageIds.includes(last_pen_position?.page_id)
    ? last_pen_position
    : null;
}

// The end of the element that is being edited, or null. While typing, it stands for the pen.
function findTypingPosition({editing_element, editing_target}) {
  if (!editing_element) {
    return null;
  }
  const {x, y, w, h} = getItemBounds(editing_element);
  return {
    page_id: editing_target.page_id,
    x: x + w,
    y: y + h - CHIP_STYLE.height / 2,
  };
}

// Inserts, changes and deletes the chips of the open note.
export const ChipEditing = types.model('ChipEditing', {}).actions(self => {
  const {fonts, repositories} = getEnv(self);

  function getEditor() {
    return getRoot(self).workspace.editor;
  }

  function getDurationSec(chip) {
    return repositories.videos.getVideo(chip.payload.videoId)?.duration_sec;
  }

  return {
    parseTime(chip, timeText) {
      return parseChipTime(timeText, getDurationSec(chip));
    },
    clampTime(chip, seconds) {
      return getSeekSeconds(seconds, getDurationSec(chip));
    },

    // Returns the new element, or null if the player is not ready.
    insertChip() {
      const {player, timeline, page_following} = getParent(self);
      if (!player.is_ready) {
        return null;
      }
      const editor = getEditor();
      const payload = {
        seconds: player.whole_seconds,
        videoId: player.video_id,
        label: '',
        tag: null,
      };
      const penPosition = findTypingPosition(editor) ?? findPenPosition(editor);
      const page = editor.getPage(penPosition?.page_id) ?? editor.current_page;
      const box = placeChip(
        measureChipSize(payload, fonts),
        penPosition,
        page.items,
      );
      const chip = editor.insertElement({
        kind: 'timestamp',
        payload,
        pageId: page.id,
        ...box,
      });
      page_following.revealPosition(page.id, chip.y + chip.h / 2);
      timeline.refreshTimeline();
      return chip;
    },

    // timeText and labelText are as the user typed them.
    updateChip(pageId, chip, {timeText, labelText, tag}) {
      const payload = {
        ...chip.payload,
        seconds: self.parseTime(chip, timeText),
        label: parseChipLabel(labelText),
        tag,
      };
      const shortLabel = [...payload.label]
        .slice(0, MIN_VISIBLE_LABEL_LENGTH)
        .join('');
      getEditor().updateElement(pageId, chip.id, {
        payload,
        ...fitChipWidth(
          chip,
          measureChipSize(payload, fonts),
          measureChipSize({...payload, label: shortLabel}, fonts),
        ),
      });
      getParent(self).timeline.refreshTimeline();
    },

    deleteChip(pageId, chipId) {
      getEditor().removeItems(pageId, [chipId]);
      getParent(self).timeline.refreshTimeline();
    },
  };
});
