// Mirrors I18nManager: applyDirection takes effect with the reload that it requests.
export function createFakeLayoutDirection() {
  let isRtl = false;
  return {
    isRtl: () => isRtl,
    applyDirection: jest.fn(async nextIsRtl => {
      isRtl = nextIsRtl;
    }),
  };
}
