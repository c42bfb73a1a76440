import { Screen, ScreenHeader } from '../../../components/index.js';

export function ClubFrame({ children }) {
  return (
    <Screen>
      <ScreenHeader title="Club" />
      {children}
    </Screen>
  );
}
