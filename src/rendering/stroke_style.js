const HIGHLIGHTER_OPACITY = 0.55;

// Returns {color, opacity, isMultiplied}. Multiplying keeps the ink under a highlighter dark.
export function getStrokeStyle({tool, color}) {
  const isMultiplied = tool === 'highlighter';
  return {color, opacity: isMultiplied ? HIGHLIGHTER_OPACITY : 1, isMultiplied};
}
