// Builders of SVG path data, the form in which the screen and the PDF share vector geometry.

export function createRectPath({x, y, w, h}) {
  return `M${x} ${y}h${w}v${h}h${-w}Z`;
}

export function createRoundedRectPath({x, y, w, h}, radius) {
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + w - radius}${arc} ${radius} ${radius}` +
    `V${y + h - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}` +
    `V${y + radius}${arc} ${radius} ${-radius}Z`
  );
}

export function createEllipsePath({x, y, w, h}) {
  const arc = `a${w / 2} ${h / 2} 0 0 1`;
  return `M${x} ${y + h / 2}${arc} ${w} 0${arc} ${-w} 0Z`;
}
