import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {PageViewport} from '../editor/page_viewport';
import {EditedElement} from '../elements/edited_element';
import {EditingErrorBanner} from '../elements/editing_error_banner';
import {EditorHeader} from '../header/editor_header';
import {PagePanel} from '../pages/page_panel';
import {ReviewBanner} from '../timestamps/review_banner';
import {TimestampChips} from '../timestamps/timestamp_chips';
import {InsertButtons} from '../toolbar/insert_buttons';
import {Toolbar} from '../toolbar/toolbar';
import {ToolbarSeparator} from '../toolbar/toolbar_separator';
import {HiddenUntilLayout} from './hidden_until_layout';
import {SplitView} from './split_view';
import {useEditorLayout} from './use_editor_layout';

// Arranges the open note's header, player, toolbar, pages and page panel.
export const NoteWorkspace = observer(function NoteWorkspace({editor}) {
  const [layout, handleLayout] = useEditorLayout();
  const {toolbarPlacement, hasHeader, hasInsertTools, split} = layout;
  const isCompact = toolbarPlacement !== 'top';
  const [isPagePanelOpen, setIsPagePanelOpen] = useState(false);
  // On a phone, the page panel and the save warning need the banner's height.
  const hasReviewBanner =
    !isCompact || (!isPagePanelOpen && editor.save_state === 'saved');

  const renderPageOverlay = useCallback(
    ({page, scale}) => (
      <>
        <TimestampChips editor={editor} page={page} scale={scale} />
        <EditedElement page={page} scale={scale} />
      </>
    ),
    [editor],
  );
  const toolbar = (
    <Toolbar
      editor={editor}
      placement={toolbarPlacement}
      hasInsertButton={!hasInsertTools}
    />
  );

  return (
    <View
      testID="note-workspace"
      onLayout={handleLayout}
      style={[styles.fill, {paddingBottom: layout.keyboardOverlap}]}>
      {hasHeader && (
        <EditorHeader
          editor={editor}
          split={split}
          isCompact={isCompact}
          hasReviewLabel={layout.hasReviewLabel}
          isPagePanelOpen={isPagePanelOpen}
          onTogglePagePanel={() => setIsPagePanelOpen(!isPagePanelOpen)}>
          {toolbarPlacement === 'header' && toolbar}
          {hasInsertTools && (
            <>
              <InsertButtons editor={editor} />
              <ToolbarSeparator />
            </>
          )}
        </EditorHeader>
      )}
      <SplitView split={split}>
        {toolbarPlacement === 'top' && toolbar}
        <EditingErrorBanner />
        <View style={styles.pageRow}>
          <HiddenUntilLayout style={styles.fill}>
            <PageViewport
              editor={editor}
              renderPageOverlay={renderPageOverlay}
            />
          </HiddenUntilLayout>
          {isPagePanelOpen && (
            <PagePanel editor={editor} isCompact={isCompact} />
          )}
        </View>
        {hasReviewBanner && <ReviewBanner />}
        {toolbarPlacement === 'bottom' && toolbar}
      </SplitView>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  pageRow: {flex: 1, flexDirection: 'row'},
});
