import {useTranslation} from 'react-i18next';
import {RowCell} from '../../components/cells/row_cell';
import {RowGroup} from '../../components/cells/row_group';
import {ScrollingScreen} from '../../components/controls/scrolling_screen';

export function Privacy() {
  const {t} = useTranslation();
  return (
    <ScrollingScreen>
      <RowGroup footer={t('privacy.noTracking')}>
        <RowCell
          icon="note"
          title={t('privacy.notesTitle')}
          description={t('privacy.notes')}
        />
        <RowCell
          icon="lock"
          title={t('privacy.lockTitle')}
          description={t('privacy.lock')}
        />
        <RowCell
          icon="courses"
          title={t('privacy.lecturesTitle')}
          description={t('privacy.lectures')}
        />
        <RowCell
          icon="classrooms"
          title={t('tabs.classrooms')}
          description={t('privacy.classrooms')}
        />
      </RowGroup>
    </ScrollingScreen>
  );
}
