import { AcceptInvitationScreen } from './screens/AcceptInvitationScreen.js';
import { ClubMembersScreen } from './screens/ClubMembersScreen.js';
import { HouseRulesScreen } from './screens/HouseRulesScreen.js';
import { InviteScreen } from './screens/InviteScreen.js';
import { JoinClubScreen } from './screens/JoinClubScreen.js';

export const clubRoutes = [
  { name: 'JoinClub', component: JoinClubScreen, link: 'join/:code?' },
  { name: 'AcceptInvitation', component: AcceptInvitationScreen, link: 'invite/:invitationId' },
  { name: 'HouseRules', component: HouseRulesScreen, link: 'clubs/:clubId/rules' },
  { name: 'Invite', component: InviteScreen, link: 'clubs/:clubId/invite' },
  { name: 'ClubMembers', component: ClubMembersScreen, link: 'clubs/:clubId/members' },
];
