// Cases on which displayNameSchema and firestore.rules must agree.
export const REFUSED_NAMES = [
  ['one character', 'M'],
  ['31 characters', 'M'.repeat(31)],
  ['only spaces', '   '],
  ['only zero-width spaces', '\u200b\u200b'],
  ['only joiners', '\u200d\u200d'],
  ['only Hangul fillers', '\u3164\u3164'],
  ['only blank Braille cells', '\u2800\u2800'],
  ['only combining marks', '\u0301\u0301'],
  ['a line break', 'Maya\nTom'],
  ['a control character', 'Ma\u0007ya'],
  ['a right-to-left override', '\u202eayaM'],
  ['a direction isolate', 'Maya\u2067'],
  ['the words Former player', 'Former player'],
  ['those words in another case and spacing', 'FORMER_PLAYER 2'],
];

export const ACCEPTED_NAMES = [
  ['accents', 'Zoë O’Brien'],
  ['Chinese characters', '李娜'],
  ['a Persian non-joiner', 'علی\u200cرضا'],
  ['a joined emoji', '👩\u200d🚀 Maya'],
  ['the word player', 'Former poker player'],
];
