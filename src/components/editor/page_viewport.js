import {StyleSheet, View} from 'react-native';
import {useServices} from '../hooks/store_context';
import {useLayoutSize} from '../hooks/use_layout_size';
import {LeftToRight} from '../playback/left_to_right';
import {createThemedStyles} from '../theme/theme';
import {AccessiblePages} from './accessible_pages';
import {AddPageFooter} from './add_page_footer';
import {PageCanvas} from './page_canvas';
import {PageOverlays} from './page_overlays';
import {SelectionControls} from './selection_controls';
import {useViewport} from './use_viewport';
import {ViewportStatus} from './viewport_status';

function NoteViewport({editor, renderPageOverlay}) {
  const {PointerInput} = useServices().views;
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const viewport = useViewport(editor, size);
  const {camera, painter, input, taps} = viewport;

  return (
    <View
      testID="page-viewport"
      style={styles.viewport}
      onLayout={handleLayout}>
      <LeftToRight collapsable={false} style={StyleSheet.absoluteFill}>
        <AccessiblePages editor={editor} camera={camera}>
          <PageCanvas camera={camera} painter={painter} />
        </AccessiblePages>
        <PageOverlays
          editor={editor}
          camera={camera}
          renderPageOverlay={renderPageOverlay}
        />
        <PointerInput
          style={StyleSheet.absoluteFill}
          onPointerInput={event => input.handlePointerInput(event)}
        />
        <AddPageFooter editor={editor} camera={camera} taps={taps} />
      </LeftToRight>
      <ViewportStatus editor={editor} camera={camera} taps={taps} />
      <SelectionControls editor={editor} viewport={viewport} />
    </View>
  );
}

// Fills its parent with the note's pages. renderPageOverlay({page, scale}) returns the views that
// move with a page, laid out in a box of the page's size at scale screen points per page point.
export function PageViewport(props) {
  return <NoteViewport key={props.editor.note_id} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  viewport: {flex: 1, overflow: 'hidden', backgroundColor: colors.surface},
}));
