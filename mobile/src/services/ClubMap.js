import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useTheme } from '../theme/index.js';

const KM_PER_DEGREE = 111.2;
const REGION_MARGIN = 1.1;

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function buildRegion(center, radiusKm) {
  const latitudeDelta = (2 * radiusKm * REGION_MARGIN) / KM_PER_DEGREE;
  const longitudeDelta = Math.min(latitudeDelta / Math.cos((center.lat * Math.PI) / 180), 180);
  return { ...convertToCoordinate(center), latitudeDelta, longitudeDelta };
}

/** Fills its parent with the search area around `center`. `markers` are from `buildClubMarkers`. */
export function ClubMap({ center, radiusKm, markers, selectedMarkerId, onSelectMarker }) {
  const { colors, isDark } = useTheme();
  const interfaceStyle = isDark ? 'dark' : 'light';
  return (
    <MapView
      // The region, and on Android the interface style, are read only when the map is created.
      key={`${center.lat},${center.lng},${interfaceStyle}`}
      initialRegion={buildRegion(center, radiusKm)}
      userInterfaceStyle={interfaceStyle}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        center={convertToCoordinate(center)}
        radius={radiusKm * 1000}
        strokeColor={colors.accent}
        strokeWidth={1.5}
      />
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          identifier={marker.id}
          coordinate={convertToCoordinate(marker)}
          title={marker.title}
          pinColor={marker.id === selectedMarkerId ? colors.primary : colors.tableCenter}
          onPress={() => onSelectMarker(marker.id)}
        />
      ))}
    </MapView>
  );
}
