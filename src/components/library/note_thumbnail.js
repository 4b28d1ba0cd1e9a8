import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useStore} from '../hooks/store_context';
import {PageImage} from '../pages/page_image';
import {createThemedStyles} from '../theme/theme';
import {ROW_PICTURE_WIDTH} from './cover_art';

// Shows page {id, revision}, which defaults to the note's first page.
export const NoteThumbnail = observer(function NoteThumbnail({
  noteId,
  page,
  width = ROW_PICTURE_WIDTH,
  style,
}) {
  const {library} = useStore();
  const styles = useStyles();
  const shownPage = page ?? library.getFirstPage(noteId);
  return (
    shownPage && (
      <PageImage
        pageId={shownPage.id}
        revision={shownPage.revision}
        width={width}
        style={[styles.page, style]}
      />
    )
  );
});

const useStyles = createThemedStyles(colors => ({
  page: {
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
