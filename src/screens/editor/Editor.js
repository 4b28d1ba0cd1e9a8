import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {observer} from 'mobx-react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/controls/action_button';
import {SafeArea} from '../../components/controls/safe_area';
import {EmptyState} from '../../components/feedback/empty_state';
import {useStore} from '../../components/hooks/store_context';
import {AccessGate} from '../../components/library/access_gate';
import {NoteWorkspace} from '../../components/split_view/note_workspace';

// Asks before the user leaves unsaved changes, by removing the screen or by opening another note.
// Returns the latest route params that they did not decline.
function useLeavingConfirmation(routeParams) {
  const {workspace} = useStore();
  const navigation = useNavigation();
  const [params, setParams] = useState(routeParams);
  const saveState = workspace.editor?.save_state ?? 'saved';

  usePreventRemove(saveState !== 'saved', async ({data}) => {
    if (await workspace.confirmLeaving()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    async function acceptParams() {
      const isSameNote = workspace.editor?.note_id === routeParams.noteId;
      if (isSameNote || (await workspace.confirmLeaving())) {
        setParams(routeParams);
      }
    }
    acceptParams();
  }, [workspace, routeParams]);

  return params;
}

// appliedParamsRef outlives a relock, so that unlocking neither scrolls nor plays a second time.
const OpenNote = observer(function OpenNote({params, appliedParamsRef}) {
  const {workspace, playback} = useStore();
  const {editor} = workspace;
  // React renders a deferred update in short slices, and shows its result at once.
  const isOpen = useDeferredValue(editor !== null);

  useLayoutEffect(() => {
    const {playFrom, ...target} =
      appliedParamsRef.current === params ? {noteId: params.noteId} : params;
    appliedParamsRef.current = params;
    workspace.openNote(target);
    if (playFrom) {
      playback.playFrom(playFrom);
    }
  }, [workspace, playback, params, appliedParamsRef]);

  useLayoutEffect(() => () => workspace.closeNote(), [workspace]);

  return (
    isOpen && editor && <NoteWorkspace key={editor.note_id} editor={editor} />
  );
});

export const Editor = observer(function Editor({route, navigation}) {
  const {t} = useTranslation();
  const {library} = useStore();
  const params = useLeavingConfirmation(route.params);
  const appliedParamsRef = useRef(null);
  // The screen starts to slide in before the note is read.
  const hasMounted = useDeferredValue(true, false);
  const note = library.getNote(params.noteId);

  return (
    <SafeArea>
      {note ? (
        <AccessGate
          notebookId={note.notebook_id}
          onDenied={() => navigation.goBack()}>
          {hasMounted && (
            <OpenNote params={params} appliedParamsRef={appliedParamsRef} />
          )}
        </AccessGate>
      ) : (
        <EmptyState icon="note" message={t('errors.note_not_found')}>
          <ActionButton
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
    </SafeArea>
  );
});
