import {Skia} from '@shopify/react-native-skia';

// CanvasKit has no system fonts. fontBytesByFamily is {family: Uint8Array}, in fallback order.
export function createFakeFonts(fontBytesByFamily) {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  Object.entries(fontBytesByFamily).forEach(([family, bytes]) => {
    const data = Skia.Data.fromBytes(bytes);
    fontProvider.registerFont(
      Skia.Typeface.MakeFreeTypeFaceFromData(data),
      family,
    );
  });
  return {fontProvider, fontFamilies: Object.keys(fontBytesByFamily)};
}
