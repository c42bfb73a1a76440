import { AcceptInvitationScreen } from './screens/AcceptInvitationScreen.js';
import { ClubMembersScreen } from './screens/ClubMembersScreen.js';
import { HouseRulesScreen } from './screens/HouseRulesScreen.js';
import { InviteScreen } from './screens/InviteScreen.js';
import { JoinClubScreen } from './screens/JoinClubScreen.js';

export const clubRoutes = [
  { name: 'JoinClub', getComponent: () => JoinClubScreen, link: 'join/:code?' },
  {
    name: 'AcceptInvitation',
    getComponent: () => AcceptInvitationScreen,
    link: 'invite/:invitationId',
  },
  { name: 'HouseRules', getComponent: () => HouseRulesScreen, link: 'clubs/:clubId/rules' },
  { name: 'Invite', getComponent: () => InviteScreen, link: 'clubs/:clubId/invite' },
  { name: 'ClubMembers', getComponent: () => ClubMembersScreen, link: 'clubs/:clubId/members' },
];
