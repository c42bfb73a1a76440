import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Icon, Text, Touchable } from '../../src/components/index.js';
import { createStyles, radii, sizes, useTheme } from '../../src/theme/index.js';

const KM_PER_DEGREE = 111.2;
const EDGE_MARGIN = 24;

const PALETTES = {
  light: { land: '#EFEDE6', park: '#D8E8CD', water: '#B7D7EE', street: '#FFF', road: '#F8DE8E' },
  dark: { land: '#181C21', park: '#16271F', water: '#10293C', street: '#282E36', road: '#444034' },
};

// An imaginary landscape on a 400 by 400 grid.
const PARKS =
  'M250 40q50-25 80 15t-15 70-80-15 15-70Z M60 270q45-25 80 10t0 70-85 0 5-80Z ' +
  'M275 265q40-12 55 25t-30 50-45-30 20-45Z M120 110q25-14 40 8t-12 36-38-12 10-32Z';
const COAST = 'M0 0h130q-15 45-55 70T45 150Q30 195 0 205Z';
const RIVER = 'M50 130q55 25 80 60t80 25 90 10 100-25';
const STREETS =
  'M0 250q120-20 200-50t200-85 M160 0q25 100 40 200t-15 200 M90 400q20-110 110-200T330 0 ' +
  'M400 340q-120-40-200-140T110 45 M0 345q190 25 400-60 M150 35q130 75 250 40 M320 0q25 200-20 400';
const ROADS = 'M30 400q60-150 110-220T235 0 M75 85q145 75 325 70';

function Landscape({ width, height, radius }) {
  const { colors, isDark } = useTheme();
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  const center = { cx: width / 2, cy: height / 2 };
  return (
    <Svg width={width} height={height} style={{ backgroundColor: palette.land }}>
      <G transform={`scale(${width / 400} ${height / 400})`} fill="none" strokeLinecap="round">
        <Path d={PARKS} fill={palette.park} />
        <Path d={RIVER} stroke={palette.water} strokeWidth={6} />
        <Path d={STREETS} stroke={palette.street} strokeWidth={2} />
        <Path d={ROADS} stroke={palette.road} strokeWidth={3.5} />
        <Path d={COAST} fill={palette.water} />
      </G>
      <Circle {...center} r={radius} fill={colors.primary} fillOpacity={0.06} />
      <Circle {...center} r={radius} fill="none" stroke={colors.accent} strokeDasharray="4 6" />
      <Circle {...center} r={16} fill={colors.text} fillOpacity={0.14} />
      <Circle {...center} r={6} fill={colors.text} stroke={colors.card} strokeWidth={2} />
    </Svg>
  );
}

function MarkerButton({ marker, isSelected, x, y, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onDark';
  const position = { left: x - sizes.touchTarget / 2, top: y - sizes.touchTarget };
  return (
    <Touchable
      aria-label={marker.title}
      style={[styles.marker, position, isSelected && styles.selectedMarker]}
      onPress={onPress}
    >
      <View style={[styles.pin, isSelected && styles.selectedPin]} />
      {marker.clubs.length > 1 ? (
        <Text variant="strong" size={14} color={color}>
          {marker.clubs.length}
        </Text>
      ) : (
        <Icon name="cards-spade" size={17} color={color} />
      )}
    </Touchable>
  );
}

/** A drawn fake of `src/services/ClubMap.js`: true marker positions on an imaginary landscape. */
export function PreviewClubMap({ center, radiusKm, markers, selectedMarkerId, onSelectMarker }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const radius = Math.max(Math.min(width, height) / 2 - EDGE_MARGIN, 0);
  const pixelsPerLatitude = (radius / radiusKm) * KM_PER_DEGREE;
  const pixelsPerLongitude = pixelsPerLatitude * Math.cos((center.lat * Math.PI) / 180);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <Landscape width={width} height={height} radius={radius} />
      {markers.map((marker) => (
        <MarkerButton
          key={marker.id}
          marker={marker}
          isSelected={marker.id === selectedMarkerId}
          x={width / 2 + (marker.lng - center.lng) * pixelsPerLongitude}
          y={height / 2 - (marker.lat - center.lat) * pixelsPerLatitude}
          onPress={() => onSelectMarker(marker.id)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedMarker: { zIndex: 1 },
  pin: {
    position: 'absolute',
    zIndex: -1,
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    borderBottomRightRadius: 0,
    borderWidth: 2,
    borderColor: colors.onDark,
    backgroundColor: colors.tableCenter,
    boxShadow: `2px 2px 6px ${colors.darkOverlay}`,
    transform: [{ rotate: '45deg' }],
  },
  selectedPin: { backgroundColor: colors.primary },
}));
