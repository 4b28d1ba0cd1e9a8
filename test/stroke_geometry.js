// Reference geometry for checking src/ink. It shares no code with it.

// Splits a flat array into [[x, y, pressure], ...], or into [[x, y], ...] if stride is 2.
export function listCoordinates(values, stride = 3) {
  return Array.from({length: values.length / stride}, (_, index) =>
    Array.from(values.slice(index * stride, (index + 1) * stride)),
  );
}

function measureSegmentDistance([x, y], [startX, startY], [endX, endY]) {
  const dx = endX - startX;
  const dy = endY - startY;
  const projection =
    ((x - startX) * dx + (y - startY) * dy) / (dx * dx + dy * dy || 1);
  const fraction = Math.max(0, Math.min(projection, 1));
  return Math.hypot(startX + fraction * dx - x, startY + fraction * dy - y);
}

// The largest distance from any of coordinates to the polyline. Both are [[x, y], ...].
export function measureMaxDistance(coordinates, polyline) {
  return coordinates.reduce((maxDistance, point) => {
    const distances = polyline.map((end, index) =>
      measureSegmentDistance(point, polyline[Math.max(index - 1, 0)], end),
    );
    return Math.max(maxDistance, Math.min(...distances));
  }, 0);
}

// Whether the flat x, y polygon covers [x, y] under the non-zero rule.
export function isInsideOutline(outline, [x, y]) {
  let windingNumber = 0;
  for (let index = 0; index < outline.length; index += 2) {
    const startX = outline[index];
    const startY = outline[index + 1];
    const endX = outline[(index + 2) % outline.length];
    const endY = outline[(index + 3) % outline.length];
    const crossingX =
      startX + ((y - startY) * (endX - startX)) / (endY - startY);
    if (startY > y !== endY > y && crossingX > x) {
      windingNumber += Math.sign(endY - startY);
    }
  }
  return windingNumber !== 0;
}

// An edge is visible if there is no ink just outside its middle.
function listEdges(outline) {
  return listCoordinates(outline, 2).map(([x, y], index, vertices) => {
    const [startX, startY] = vertices.at(index - 1);
    const angle = Math.atan2(y - startY, x - startX);
    const isVisible = !isInsideOutline(outline, [
      (startX + x) / 2 + 0.001 * Math.sin(angle),
      (startY + y) / 2 - 0.001 * Math.cos(angle),
    ]);
    return {angle, length: Math.hypot(x - startX, y - startY), isVisible};
  });
}

// For each convex vertex between two visible edges, how far its shorter edge lies from the arc
// that it replaces.
export function listFlatteningErrors(outline) {
  return listEdges(outline).flatMap((edge, index, edges) => {
    const previous = edges.at(index - 1);
    const turn = (edge.angle - previous.angle + 2 * Math.PI) % (2 * Math.PI);
    return previous.isVisible && edge.isVisible && turn < Math.PI
      ? [(turn * Math.min(previous.length, edge.length)) / 8]
      : [];
  });
}
