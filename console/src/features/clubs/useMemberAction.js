import { requestConfirmation, showOutcome } from '../../components/index.js';
import { useClubOperation } from '../../navigation/clubContext.js';

// By operation name. `describeConfirmation` and `describeSuccess` take the member's display name.
const ACTIONS = {
  approveJoinRequest: { describeSuccess: (name) => `${name} is now a member.` },
  declineJoinRequest: {
    describeSuccess: (name) => `${name}'s request was declined.`,
    describeConfirmation: (name) => ({
      title: `Decline ${name}'s request?`,
      message: 'They are told, and can ask again while they have the current join code.',
      confirmLabel: 'Decline request',
      isDestructive: true,
    }),
  },
  promoteMember: {
    describeSuccess: (name) => `${name} is now an organiser.`,
    describeConfirmation: (name) => ({
      title: `Make ${name} an organiser?`,
      message: 'Organisers run tournaments, change settings and manage every member, you included.',
      confirmLabel: 'Make organiser',
    }),
  },
  demoteMember: {
    describeSuccess: (name) => `${name} is now a player.`,
    describeConfirmation: (name) => ({
      title: `Make ${name} a player?`,
      message: `${name} stays in the club but can no longer open this console.`,
      confirmLabel: 'Make player',
      isDestructive: true,
    }),
  },
  removeMember: {
    describeSuccess: (name) => `${name} was removed.`,
    describeConfirmation: (name) => ({
      title: `Remove ${name}?`,
      message:
        'They are told, lose their seats in upcoming tournaments and can return only if an organiser reinstates them. Their results stay.',
      confirmLabel: 'Remove member',
      isDestructive: true,
    }),
  },
  reinstateMember: { describeSuccess: (name) => `${name} is a member again.` },
};

/** `execute()` asks for confirmation where needed, runs `operation` and shows the outcome. */
export function useMemberAction(operation, { userId, displayName }) {
  const request = useClubOperation(operation);
  const { describeConfirmation, describeSuccess } = ACTIONS[operation.name];

  async function executeAction() {
    const confirmation = describeConfirmation?.(displayName);
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    const outcome = await request.execute({ memberId: userId });
    showOutcome(outcome, describeSuccess(displayName));
  }

  return { execute: executeAction, isPending: request.isPending };
}
