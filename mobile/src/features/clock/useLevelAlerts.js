import { describeClockAlert, useClockAlerts, useServices } from '@feltnight/state';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsChimeEnabled } from '../../store/preferencesSlice.js';

/** Vibrates at each level change, and chimes too when the user has enabled it. */
export function useLevelAlerts(tournament) {
  const { alerts } = useServices();
  const isChimeEnabled = useSelector(selectIsChimeEnabled);
  const handleAlert = useCallback(
    (alert) => {
      if (alert.type !== 'levelChange') return;
      alerts.vibrateDevice();
      if (isChimeEnabled) alerts.playChime();
      AccessibilityInfo.announceForAccessibility(describeClockAlert(alert));
    },
    [alerts, isChimeEnabled],
  );
  useClockAlerts(tournament, handleAlert);
}
