import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';

const RESIZE_STEP = 80;

// The alternatives to dragging the divider: menu actions, keyed by accessibility action name.
export function usePlayerSizeActions(split) {
  const {t} = useTranslation();
  const {playback, split_view: splitView} = useStore();
  const {playerSize, minSize, maxSize} = split;
  const isCollapsed = playback.is_collapsed;
  return {
    activate: {
      id: 'togglePlayer',
      title: isCollapsed
        ? t('splitView.showPlayer')
        : t('splitView.hidePlayer'),
      icon: isCollapsed ? 'video' : 'videoOff',
      onSelect: () => playback.setCollapsed(!isCollapsed),
    },
    increment: {
      id: 'enlargePlayer',
      title: t('splitView.largerPlayer'),
      icon: 'add',
      isDisabled: isCollapsed || playerSize >= maxSize,
      onSelect: () => splitView.resizePlayer(split, playerSize + RESIZE_STEP),
    },
    decrement: {
      id: 'shrinkPlayer',
      title: t('splitView.smallerPlayer'),
      icon: 'minus',
      isDisabled: isCollapsed || playerSize <= minSize,
      onSelect: () => splitView.resizePlayer(split, playerSize - RESIZE_STEP),
    },
  };
}
