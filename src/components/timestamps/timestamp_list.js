import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {TimestampCell} from '../cells/timestamp_cell';
import {AppText} from '../controls/app_text';
import {TagPicker} from './tag_picker';
import {useRevealedRow} from './use_revealed_row';

// Puts a heading before the chips of each lecture except untitledVideoId.
function buildRows(chips, untitledVideoId) {
  return chips.flatMap((chip, index) => {
    const {videoId} = chip.payload;
    const previousVideoId =
      chips[index - 1]?.payload.videoId ?? untitledVideoId;
    const row = {type: 'chip', key: chip.page_id + chip.id, chip};
    return videoId === previousVideoId
      ? [row]
      : [{type: 'heading', key: videoId, title: chip.lecture_title}, row];
  });
}

// chips are ordered by lecture and time.
export function TimestampList({
  chips,
  currentChip,
  untitledVideoId,
  getActions,
  onSelect,
}) {
  const {t} = useTranslation();
  const [tag, setTag] = useState(null);
  const rows = buildRows(
    chips.filter(chip => tag === null || chip.payload.tag === tag),
    untitledVideoId,
  );
  const listProps = useRevealedRow(
    rows.findIndex(row => row.type === 'chip' && row.chip === currentChip),
  );

  function selectTag(selectedTag) {
    listProps.ref.current.scrollToOffset({offset: 0, animated: false});
    setTag(selectedTag);
  }

  function renderRow({item: row}) {
    if (row.type === 'heading') {
      return (
        <AppText role="heading" variant="heading" style={styles.heading}>
          {row.title ?? t('playback.otherLecture')}
        </AppText>
      );
    }
    return (
      <TimestampCell
        chip={row.chip}
        isCurrent={row.chip === currentChip}
        actions={getActions?.(row.chip)}
        onPress={() => onSelect(row.chip)}
      />
    );
  }

  return (
    <View style={styles.list}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filter}
        contentContainerStyle={styles.filterContent}>
        <TagPicker
          selectedTag={tag}
          nullLabel={t('timestamps.all')}
          onSelect={selectTag}
        />
      </ScrollView>
      <FlashList
        keyboardShouldPersistTaps="handled"
        {...listProps}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={
          <AppText variant="detail" color="secondaryText" style={styles.empty}>
            {t('timestamps.noMatches')}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  filter: {flexGrow: 0, flexShrink: 0},
  filterContent: {paddingHorizontal: 16},
  rows: {paddingBottom: 12},
  heading: {paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4},
  empty: {padding: 24, textAlign: 'center'},
});
