import { describeError } from '@feltnight/domain';
import { useApi, useRequest } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { Banner, Button, Dialog, useToast } from '../../../components/index.js';

export function LeaveClubDialog({ membership: { clubId, clubName }, onClose }) {
  const api = useApi();
  const navigation = useNavigation();
  const showToast = useToast();
  const request = useRequest(() => api.executeClubOperation('leaveClub', { clubId }));

  async function leaveClub() {
    const { isSuccess } = await request.execute();
    if (!isSuccess) return;
    onClose();
    navigation.popTo('Main', { screen: 'Home' });
    showToast(`You left ${clubName}.`);
  }

  return (
    <Dialog
      icon="exit-run"
      tone="danger"
      title={`Leave ${clubName}?`}
      message="You'll give up your seats in its upcoming tournaments and lose its chat. Your past results stay."
      onClose={onClose}
    >
      {request.error && <Banner message={describeError(request.error)} />}
      <Button label="Leave" variant="danger" isLoading={request.isPending} onPress={leaveClub} />
      <Button label="Stay" variant="secondary" disabled={request.isPending} onPress={onClose} />
    </Dialog>
  );
}
