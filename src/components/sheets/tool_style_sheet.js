import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import Svg from 'react-native-svg';
import {getStrokeStyle} from '../../rendering/stroke_style';
import {TOOL_COLORS, TOOL_WIDTHS} from '../../stores/ToolStore';
import {AppText} from '../controls/app_text';
import {VectorPaths} from '../elements/vector_paths';
import {useStore} from '../hooks/store_context';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';
import {ColorOptions, WidthOptions} from '../toolbar/style_options';
import {Sheet} from './sheet';

const SAMPLE_PATH = 'M24 46C56 14 76 18 100 38S148 58 172 36S216 22 236 40';

function OptionGroup({title, children}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <AppText variant="label" color="secondaryText">
        {title}
      </AppText>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

export const ToolStyleSheet = observer(function ToolStyleSheet({
  payload: {toolName},
}) {
  const {t} = useTranslation();
  const {tools} = useStore();
  const styles = useStyles();
  const toolStyle = tools[toolName];
  const sample = {
    path: SAMPLE_PATH,
    stroke: toolStyle.color,
    strokeWidth: toolStyle.width,
    opacity: getStrokeStyle({tool: toolName}).opacity,
  };
  return (
    <Sheet title={t(`toolNames.${toolName}`)}>
      <View aria-hidden style={styles.paper}>
        <Svg width={260} height={76}>
          <VectorPaths primitives={[sample]} />
        </Svg>
      </View>
      <OptionGroup title={t('toolbar.color')}>
        <ColorOptions
          colors={TOOL_COLORS[toolName]}
          selectedColor={toolStyle.color}
          onSelect={color => tools.updateToolStyle(toolName, {color})}
        />
      </OptionGroup>
      <OptionGroup title={t('toolbar.width')}>
        <WidthOptions
          widths={TOOL_WIDTHS[toolName]}
          selectedWidth={toolStyle.width}
          onSelect={width => tools.updateToolStyle(toolName, {width})}
        />
      </OptionGroup>
    </Sheet>
  );
});

const useStyles = createThemedStyles(colors => ({
  paper: {
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.paper,
  },
  group: {gap: 4},
  options: {flexDirection: 'row', justifyContent: 'space-between'},
}));
