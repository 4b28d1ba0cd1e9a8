import {G, Path} from 'react-native-svg';

// Draws the paths and groups among rendering's primitives, inside an <Svg>.
export function VectorPaths({primitives}) {
  return primitives.map((primitive, index) => {
    const {type, path, fill = 'none', stroke, strokeWidth, opacity} = primitive;
    if (type === 'group') {
      const {x, y, scale} = primitive;
      return (
        <G key={index} transform={`translate(${x} ${y}) scale(${scale})`}>
          <VectorPaths primitives={primitive.primitives} />
        </G>
      );
    }
    return (
      path && (
        <Path
          key={index}
          d={path}
          fill={fill}
          stroke={stroke}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={opacity}
        />
      )
    );
  });
}
