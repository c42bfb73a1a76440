import { useServices } from '@feltnight/state';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, useToast } from '../../../components/index.js';
import { selectIsChimeEnabled, setChimeEnabled } from '../../../store/preferencesSlice.js';

export function ChimeToggle({ style }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { alerts } = useServices();
  const isChimeEnabled = useSelector(selectIsChimeEnabled);

  function toggleChime() {
    dispatch(setChimeEnabled(!isChimeEnabled));
    if (isChimeEnabled) {
      showToast('Chime off. Your phone still vibrates at each level.', 'accent');
    } else {
      alerts.playChime();
      showToast('Chime on. It plays at each new level.');
    }
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isChimeEnabled}
      label="Chime at each level"
      icon={isChimeEnabled ? 'bell-ring' : 'bell-off-outline'}
      isPrimary={isChimeEnabled}
      onPress={toggleChime}
      style={style}
    />
  );
}
