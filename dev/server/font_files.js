function getFontPath(packageName, family) {
  return `@expo-google-fonts/${packageName}/400Regular/${family}_400Regular.ttf`;
}

// Module paths by font family, in fallback order. Together they cover the app's 24 languages.
export const FONT_FILES = {
  NotoSans: getFontPath('noto-sans', 'NotoSans'),
  NotoSansArabic: getFontPath('noto-sans-arabic', 'NotoSansArabic'),
  NotoSansBengali: getFontPath('noto-sans-bengali', 'NotoSansBengali'),
  NotoSansDevanagari: getFontPath('noto-sans-devanagari', 'NotoSansDevanagari'),
  NotoSansThai: getFontPath('noto-sans-thai', 'NotoSansThai'),
  NotoSansSC: getFontPath('noto-sans-sc', 'NotoSansSC'),
  NotoSansKR: getFontPath('noto-sans-kr', 'NotoSansKR'),
};
