import 'expo';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';

// Skia reads global.CanvasKit when its module is evaluated, so the app is required afterwards.
LoadSkiaWeb({locateFile: fileName => `/canvaskit/${fileName}`}).then(() =>
  require('./browser/start_preview').startPreview(),
);
