import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';

export const SHAPE_ICONS = {
  rect: 'rectangle',
  ellipse: 'ellipse',
  line: 'line',
  arrow: 'arrow',
};

// Returns the six insert tools and Background, each as {id, title, icon, onSelect}.
export function useInsertTools(editor) {
  const {t} = useTranslation();
  const {elements, feedback} = useStore();

  async function chooseShape() {
    const option = await showSheet('tiles', {
      title: t('insertTools.shape'),
      options: Object.entries(SHAPE_ICONS).map(([id, icon]) => ({
        id,
        icon,
        title: t(`shapes.${id}`),
      })),
    });
    if (option) {
      elements.insertShape(option.id);
    }
  }

  async function chooseSticker() {
    const stickerId = await showSheet('sticker');
    if (stickerId) {
      elements.insertSticker(stickerId);
    }
  }

  async function chooseBackground() {
    const choice = await showSheet('background', {
      selectedBackground: editor.current_page.background,
    });
    if (choice) {
      editor.setBackground(choice.background, {allPages: choice.allPages});
    }
  }

  return Object.entries({
    text: () => elements.insertAndEdit('text'),
    image: elements.insertImage,
    table: () => elements.insertAndEdit('table'),
    shape: chooseShape,
    sticky: () => elements.insertAndEdit('sticky'),
    sticker: chooseSticker,
    background: chooseBackground,
  }).map(([id, runTool]) => ({
    id,
    icon: id,
    title: t(`insertTools.${id}`),
    onSelect() {
      editor.endElementEditing();
      return feedback.runReportingErrors(runTool);
    },
  }));
}
