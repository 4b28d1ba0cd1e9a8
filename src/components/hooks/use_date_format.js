import {useTranslation} from 'react-i18next';
import {formatDateTime, formatShortDate} from '../../utils/dates';
import {useServices} from './store_context';

export function useDateFormat() {
  const {language} = useTranslation().i18n;
  const {clock} = useServices();
  return {
    formatShortDate: timeMs =>
      formatShortDate(timeMs, language, clock.getWallTimeMs()),
    formatDateTime: timeMs => formatDateTime(timeMs, language),
  };
}
