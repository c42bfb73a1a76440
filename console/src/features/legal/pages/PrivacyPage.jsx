import { LegalDocument } from '../components/LegalDocument.jsx';

const SECTIONS = {
  'What we store': [
    'Your account: e-mail address, display name, a protected form of your password, your notification settings, the members you have blocked and how far you have read each chat.',
    'Your play: clubs, registrations, seats, buy-in counts, finishing positions and points. If you organise, also what you did in a tournament and when.',
    'Your messages, and the messages you have reported.',
    'A random identifier for each device that receives your notifications, and a timestamp that keeps its clock right.',
    'When a sign-in link is requested, a scrambled form of the e-mail address and of the network address, to limit how many are sent. Both expire after an hour.',
    'The times of your latest messages, changes of name and new clubs, and of your last change of password, to apply limits and to sign old devices out.',
    'Names and results of guests, as an organiser enters or imports them.',
  ],
  'Who sees it': [
    "Members of your club see your display name, your play and your messages. They don't see your e-mail address.",
    'A member can share results or standings outside the club, as text or a picture with names and points. These hold no amounts or venue.',
    'Organisers also see requests to join, reported messages, and whether you get club news by e-mail.',
    "Anyone with an account sees a public club's name, town and location to about a kilometre, and can join it and then read its venue notes and chat.",
    "Anyone who holds an invitation link without approval sees the club's name, and can join until it expires or is revoked.",
  ],
  'Your location':
    'If you allow it, the app uses your rough location to list clubs within 50 km. The area is sent as a search and is not saved to your account. The map is drawn by Apple or Google, who receive the area shown.',
  'Who processes it for us': [
    'Google Firebase holds the accounts and the database, and logs the network addresses of requests.',
    'Our mail provider delivers sign-in links, and club news to confirmed addresses. Every such mail has a link to unsubscribe.',
    "Sentry may receive a report when the phone app fails: the device's model, the app's version and where the code failed. It holds no e-mail address, sign-in token or message text.",
  ],
  'How long we keep it': [
    'Your account and play stay until you delete the account. A deleted message loses its text at once.',
    'An organiser can delete a club. That erases its tournaments, results and chat for every member.',
    'Sign-in links expire after 15 minutes and undelivered notifications after 7 days.',
    'Your device keeps a copy of your clubs for offline use. Signing out removes it.',
  ],
  'Deleting your account':
    'Choose Delete account under Profile in the app, or under Account on this site. Your account and memberships are removed, and your results and messages are shown as "Former player", so that your clubs keep their history. Backups keep a copy until they expire.',
};

export function PrivacyPage() {
  return (
    <LegalDocument
      title="Privacy"
      summary="Feltnight stores what your club needs to play and keep score. It has no advertising, no tracking and no payment details, and your data is not sold."
      sections={SECTIONS}
    />
  );
}
