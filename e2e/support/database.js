// sql selects one column.
export function queryColumn(page, sql) {
  return page.evaluate(
    query =>
      window.previewServices.database
        .getAllSync(query, [])
        .flatMap(Object.values),
    sql,
  );
}
