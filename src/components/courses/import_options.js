import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ChoiceCell} from '../cells/choice_cell';
import {RowCell} from '../cells/row_cell';
import {RowGroup} from '../cells/row_group';
import {showSheet} from '../sheets/sheet';

export const ScopeChoice = observer(function ScopeChoice({draft}) {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ChoiceCell
        icon="video"
        title={t('import.thisVideo')}
        isSelected={draft.scope === 'video'}
        onPress={() => draft.selectScope('video')}
      />
      <ChoiceCell
        icon="courses"
        title={t('import.wholePlaylist')}
        isSelected={draft.scope === 'playlist'}
        onPress={() => draft.selectScope('playlist')}
      />
    </RowGroup>
  );
});

export const NotebookChoice = observer(function NotebookChoice({draft}) {
  const {t} = useTranslation();
  const courseTitle = draft.first_page?.title;
  const newNotebookText = courseTitle
    ? t('import.newNotebookNamed', {title: courseTitle})
    : t('import.newNotebook');

  async function chooseNotebook() {
    const notebookId = await showSheet('notebookPicker', {
      title: t('courses.chooseNotebook'),
      selectedId: draft.notebook?.id,
      suggestedTitle: courseTitle,
    });
    if (notebookId) {
      draft.selectNotebook(notebookId);
    }
  }

  return (
    <RowGroup>
      <RowCell
        icon="notebook"
        title={t('courses.chooseNotebook')}
        description={draft.notebook?.title ?? newNotebookText}
        hasChevron
        onPress={chooseNotebook}
      />
    </RowGroup>
  );
});
