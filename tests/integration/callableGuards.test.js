import { ROTATE_JOIN_CODE } from '@feltnight/api/operations';
import { validateInput } from '@feltnight/domain/common';
import { COMMAND_TYPES } from '@feltnight/domain/tournament';
import { beforeAll, describe, expect, test } from 'vitest';
import { executeOperation } from '../../functions/src/common/index.js';
import { ACCOUNT_OPERATIONS, CLUB_OPERATIONS } from '../../functions/src/operations.js';
import { executeCommand } from '../../functions/src/tournaments/executeCommand.js';
import { createClient } from '../support/clients.js';
import {
  addMember,
  createClub,
  createTournament,
  createUser,
  generateId,
} from '../support/fixtures.js';
import { services } from '../support/stack.js';

const OPERATIONS = { ...CLUB_OPERATIONS, ...ACCOUNT_OPERATIONS };

// Listed by hand, so that loosening an operation's `access` fails here.
const ACCESS_EXCEPTIONS = {
  sendMagicLink: 'anyone',
  exchangeMagicLink: 'anyone',
  requestPairingCode: 'anyone',
  lookUpInvitation: 'anyone',
  acceptInvitation: 'user',
  dismissMembershipNotice: 'user',
  endOtherSessions: 'user',
  updateDisplayName: 'user',
  deleteAccount: 'user',
  createClub: 'user',
  lookUpJoinCode: 'user',
  cancelJoinRequest: 'user',
  leaveClub: 'member',
  joinWaitingList: 'member',
  leaveWaitingList: 'member',
  declineTournament: 'member',
  reportMessage: 'member',
};

const ACTORS_WITHOUT_ACCESS = ['nonMember', 'pending', 'removed', 'otherOrganiser'];

function listOperationNames(...accessLevels) {
  return Object.keys(OPERATIONS).filter((name) =>
    accessLevels.includes(ACCESS_EXCEPTIONS[name] ?? 'organiser'),
  );
}

let club;
let tournament;
let users;

beforeAll(async () => {
  const fixture = await createClub();
  club = fixture.club;
  users = {
    signedOut: { id: null },
    display: { id: 'display-1' },
    organiser: fixture.organiser,
    member: fixture.members[1],
    nonMember: await createUser(),
    pending: await createUser(),
    removed: await createUser(),
    otherOrganiser: (await createClub({ memberCount: 1 })).organiser,
  };
  await addMember(club, users.pending, { status: 'pending' });
  await addMember(club, users.removed, { status: 'removed', role: 'organiser' });
  tournament = await createTournament(club);
});

function getRefusalCode(request) {
  return request.then(
    () => 'accepted',
    (error) => error.code ?? error.message,
  );
}

function callOperation(actor, operation, input = { clubId: club.id }) {
  return getRefusalCode(
    executeOperation(services, OPERATIONS, { userId: users[actor].id, data: { operation, input } }),
  );
}

function callCommand(actor, data) {
  const request = {
    tournamentId: tournament.id,
    commandId: generateId(),
    command: { type: 'cancelTournament' },
    ...data,
  };
  return getRefusalCode(executeCommand(services, { userId: users[actor].id, data: request }));
}

describe('access', () => {
  test.each(listOperationNames('user', 'member', 'organiser'))(
    '%s refuses a signed-out user',
    async (name) => {
      expect(await callOperation('signedOut', name)).toBe('unauthenticated');
    },
  );

  test.each(listOperationNames('user', 'member', 'organiser'))('%s refuses a TV', async (name) => {
    expect(await callOperation('display', name)).toBe('unauthenticated');
  });

  test('a tournament command refuses a TV', async () => {
    expect(await callCommand('display')).toBe('unauthenticated');
  });

  describe.each(ACTORS_WITHOUT_ACCESS)('%s', (actor) => {
    test.each(listOperationNames('member'))('is refused %s', async (name) => {
      expect(await callOperation(actor, name)).toBe('not-a-member');
    });
  });

  describe.each([...ACTORS_WITHOUT_ACCESS, 'member'])('%s', (actor) => {
    test.each(listOperationNames('organiser'))('is refused %s', async (name) => {
      expect(await callOperation(actor, name)).toBe('not-an-organiser');
    });

    test('is refused a tournament command', async () => {
      expect(await callCommand(actor)).toBe('not-an-organiser');
    });
  });

  test('a tournament command refuses a signed-out user', async () => {
    expect(await callCommand('signedOut')).toBe('unauthenticated');
  });

  test('a refusal reaches the client with its code and text', async () => {
    const api = await createClient(users.member);
    await expect(api.executeOperation(ROTATE_JOIN_CODE, { clubId: club.id })).rejects.toMatchObject(
      {
        code: 'not-an-organiser',
        userMessage: 'Only an organiser of this club can do that.',
      },
    );
  });
});

describe('arguments', () => {
  const operationsWithInput = Object.keys(OPERATIONS).filter(
    (name) => Object.keys(OPERATIONS[name].schema.fields).length > 0,
  );
  const BAD_VALUES = [
    ['missing', undefined],
    ['mistyped', [{ nested: true }]],
    ['oversized', 'x'.repeat(100_000)],
  ];

  describe.each(BAD_VALUES)('%s', (_, badValue) => {
    test.each(operationsWithInput)('are refused by %s', async (name) => {
      const fieldNames = Object.keys(OPERATIONS[name].schema.fields);
      const input = Object.fromEntries(fieldNames.map((fieldName) => [fieldName, badValue]));
      const needsOtherFields =
        fieldNames.length > 1 && !OPERATIONS[name].schema.isValidSync({ clubId: club.id });
      expect(
        await callOperation(
          'organiser',
          name,
          needsOtherFields ? { ...input, clubId: club.id } : input,
        ),
      ).toBe('invalid-input');
    });

    test.each(['tournamentId', 'commandId', 'command'])(
      'are refused as the %s of a command',
      async (fieldName) => {
        expect(await callCommand('organiser', { [fieldName]: badValue })).toBe('invalid-input');
      },
    );
  });

  // A request is refused at its first invalid field, so each field is also checked alone.
  describe.each(BAD_VALUES.filter(([, badValue]) => badValue))('a single %s', (_, badValue) => {
    const operationFields = Object.entries(OPERATIONS).flatMap(([name, { schema }]) =>
      Object.keys(schema.fields).map((fieldName) => [fieldName, name]),
    );

    test.each(operationFields)('%s is refused by %s', (fieldName, name) => {
      const fieldSchema = OPERATIONS[name].schema.pick([fieldName]);
      expect(() => validateInput(fieldSchema, { [fieldName]: badValue })).toThrow('invalid-input');
    });
  });

  const FIELDLESS_COMMANDS = [
    'cancelTournament',
    'pauseClock',
    'resumeClock',
    'drawSeats',
    'reopenTournament',
  ];
  test.each(COMMAND_TYPES.filter((type) => !FIELDLESS_COMMANDS.includes(type)))(
    '%s is refused without its fields',
    async (type) => {
      expect(await callCommand('organiser', { command: { type } })).toBe('invalid-input');
    },
  );

  test('a ranking of 201 players is refused', async () => {
    const command = { type: 'finishTournament', rankedPlayerIds: Array(201).fill('player') };
    expect(await callCommand('organiser', { command })).toBe('invalid-input');
  });

  test('an id cannot reach another path', async () => {
    expect(await callCommand('organiser', { commandId: 'a/slots/0' })).toBe('invalid-input');
  });

  test.each(['unknown', 'constructor', 7])('the operation %s is refused', async (name) => {
    expect(await callOperation('organiser', name)).toBe('invalid-input');
  });
});
