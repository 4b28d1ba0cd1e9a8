// Jest's summary counts skipped tests but does not say why they were skipped.
module.exports = function printSkipNotice() {
  if (!process.env.DATABASE_URL) {
    console.warn(
      '\nThe PostgreSQL tests are skipped because DATABASE_URL is not set.',
    );
  }
};
