export const LIMITS = {
  minPlayerCount: 2,
  maxPlayerCount: 200,
  minSeatsPerTable: 3,
  maxSeatsPerTable: 10,
  maxLevelCount: 100,
  maxLevelDurationMin: 240,
  maxChipCount: 1_000_000_000,
  maxChipSetSize: 8,
  maxBuyInCount: 99,
  // In major units, whatever the currency.
  maxBuyInAmount: 100_000_000,
  maxSeriesTournamentCount: 52,
  maxCountedResultCount: 500,
  minDisplayNameLength: 2,
  maxDisplayNameLength: 30,
  maxTitleLength: 60,
  maxNoteLength: 200,
  maxMessageLength: 1000,
  maxImportByteCount: 5 * 1024 * 1024,
  maxImportRowCount: 20_000,
  maxMagicLinksPerHour: 5,
  // Allows 3 links for each of 30 users behind one IP address, plus a margin.
  maxMagicLinksPerNetworkPerHour: 100,
  maxJoinCodeLookupsPerHour: 20,
  maxJoinRequestNotificationsPerDay: 3,
  maxNewClubsPerDay: 10,
  maxRenamesPerDay: 5,
  // firestore.rules holds the same number.
  maxMessagesPerMinute: 30,
  maxInvitationCount: 10,
  maxHouseRuleCount: 30,
  maxHouseRuleLength: 1000,
  maxPairingCodesPerNetworkPerHour: 60,
  maxPairingAttemptsPerHour: 20,
  maxDisplayCount: 10,
};

export const REQUEST_TIMEOUT_MS = 10_000;
