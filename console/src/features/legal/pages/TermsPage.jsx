import { LegalDocument } from '../components/LegalDocument.jsx';

const SECTIONS = {
  'Your account':
    'You must be an adult to use Feltnight. Keep your sign-in to yourself, and use a name that your club will recognise. You can delete your account at any time.',
  'No money changes hands here':
    'Buy-in figures are labels that organisers record. Feltnight takes no payments and offers no gambling. Each club is responsible for following the law where it plays.',
  'Messages and behaviour': [
    'Abuse, harassment, threats, spam and unlawful content are not tolerated.',
    'You can report a message or block a member in the chat. Organisers can remove messages and members.',
    'We may remove content or close an account that breaks these terms.',
    'What you write stays yours. You allow us to store it and show it to your club.',
  ],
  Organisers:
    "Organisers decide who joins their club and answer for the names and results that they enter or import. They can export the club's results at any time.",
  'The service':
    'Feltnight is free and provided as it is. It can be unavailable or change, and as far as the law allows we are not liable for what follows from that. Nothing here limits the rights that the law gives you.',
  Credits:
    'Town names and locations come from GeoNames, under the Creative Commons Attribution 4.0 licence. The typeface is Outfit, under the SIL Open Font Licence.',
};

export function TermsPage() {
  return (
    <LegalDocument
      title="Terms of use"
      summary="Feltnight is a clock, a scoreboard and a chat for private poker clubs. By using it you agree to these terms."
      sections={SECTIONS}
    />
  );
}
