import { ClubMembersScreen } from './screens/ClubMembersScreen.js';
import { InviteScreen } from './screens/InviteScreen.js';
import { JoinClubScreen } from './screens/JoinClubScreen.js';

export const clubRoutes = [
  { name: 'JoinClub', component: JoinClubScreen, link: 'join/:code?' },
  { name: 'Invite', component: InviteScreen, link: 'clubs/:clubId/invite' },
  { name: 'ClubMembers', component: ClubMembersScreen, link: 'clubs/:clubId/members' },
];
