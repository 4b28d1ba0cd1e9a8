export const STACK_SCREEN_OPTIONS = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleStyle: {fontWeight: '700'},
};
