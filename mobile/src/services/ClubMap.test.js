import '../../testing/mockNativeModules.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ClubMap } from './ClubMap.js';

const BRISTOL = { id: 'bristol', lat: 51.45, lng: -2.6, title: 'Riverside Poker Club' };
const BATH = { id: 'bath', lat: 51.38, lng: -2.36, title: 'Kitchen Table Kings' };

function renderMap(props) {
  render(<ClubMap center={BRISTOL} radiusKm={50} markers={[BRISTOL, BATH]} {...props} />);
}

test('the region holds the whole search radius', () => {
  renderMap();
  expect(screen.UNSAFE_getByType('MapView').props.initialRegion).toEqual({
    latitude: 51.45,
    longitude: -2.6,
    latitudeDelta: expect.closeTo(0.99),
    longitudeDelta: expect.closeTo(1.59),
  });
});

test("the circle's radius is in metres", () => {
  renderMap();
  expect(screen.UNSAFE_getByType('Circle').props.radius).toBe(50_000);
});

test('pressing a marker selects it', () => {
  const onSelectMarker = jest.fn();
  renderMap({ onSelectMarker });
  fireEvent.press(screen.UNSAFE_getByProps({ identifier: 'bath' }));
  expect(onSelectMarker).toHaveBeenCalledWith('bath');
});
