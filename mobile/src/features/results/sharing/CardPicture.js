import { fontFamilies } from '@feltnight/theme';
import { useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const LINE_HEIGHT = 1.3;

function Shape({ type, x, y, path, scale, radius, ...props }) {
  if (type === 'rect') return <Rect x={x} y={y} rx={radius} {...props} />;
  const transform = `translate(${x} ${y}) scale(${scale})`;
  return <Path d={path} transform={transform} fillRule="evenodd" {...props} />;
}

// Native text, because SVG text on Android shapes neither emoji nor joined scripts.
function CardText({ text: { text, x, y, width, size, weight, color, align, tracking }, unit }) {
  const lineHeight = size * LINE_HEIGHT * unit;
  const style = {
    left: x * unit,
    top: y * unit - lineHeight / 2,
    width: width * unit,
    lineHeight,
    fontSize: size * unit,
    letterSpacing: size * tracking * unit,
    fontFamily: fontFamilies[weight],
    textAlign: align,
    color,
  };
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, style]}>
      {text}
    </Text>
  );
}

/** Draws the result of `layoutShareCard`, with `unit` points to each of its pixels. */
export function CardPicture({ picture: { width, height, gradient, shapes, texts }, unit, ref }) {
  const gradientId = useId();
  const size = { width: width * unit, height: height * unit };
  return (
    <View ref={ref} aria-hidden collapsable={false} style={size}>
      <Svg {...size} viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={width}
            y2={height}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset="0" stopColor={gradient[0]} />
            <Stop offset="1" stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        {shapes.map((shape, index) => (
          <Shape key={index} {...shape} />
        ))}
      </Svg>
      {texts.map((text, index) => (
        <CardText key={index} text={text} unit={unit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ text: { position: 'absolute', includeFontPadding: false } });
