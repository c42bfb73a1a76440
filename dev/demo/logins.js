export const DEMO_PASSWORD = 'feltnight-demo';

export const DEMO_LOGINS = [
  { email: 'tom@feltnight.test', description: 'organiser of Riverside Poker Club' },
  { email: 'maya@feltnight.test', description: 'player in the tournament in progress' },
  { email: 'priya@feltnight.test', description: 'player, and a second organiser' },
  { email: 'robin@feltnight.test', description: 'new account with no club' },
];
