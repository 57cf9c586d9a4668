/** Everyone is named by how they stand to one client, whose records the table asks for. */
export const ROLES = [
  'client',
  'otherClient',
  // Of another child. The client's own guardian takes the client's place in a run of its own.
  'guardian',
  'practitioner',
  'colleague',
  'admin',
  'practisingAdmin',
  'removedMember',
  'otherPracticeOwner',
  'otherPracticeClient',
  'inNoPractice',
  'signedOut',
] as const;

export type Role = (typeof ROLES)[number];

export const PAIR: Role[] = ['client', 'practitioner'];
export const ADMINS: Role[] = ['admin', 'practisingAdmin'];
export const PAIR_AND_ADMINS: Role[] = [...PAIR, ...ADMINS];
export const PRACTITIONER_AND_ADMINS: Role[] = ['practitioner', ...ADMINS];
export const STAFF: Role[] = ['colleague', ...PRACTITIONER_AND_ADMINS];
export const CLIENTS: Role[] = ['client', 'otherClient', 'guardian'];
export const OUTSIDERS: Role[] = ['otherPracticeOwner', 'otherPracticeClient', 'inNoPractice'];

// For calls that name no record, and so act in the caller's own practice.
export const ANY_CLIENT: Role[] = [...CLIENTS, 'otherPracticeClient'];
export const ANY_PRACTITIONER: Role[] = [
  'practitioner',
  'colleague',
  'practisingAdmin',
  'otherPracticeOwner',
];
export const ANY_ADMIN: Role[] = [...ADMINS, 'otherPracticeOwner'];
export const ANY_STAFF: Role[] = [...STAFF, 'otherPracticeOwner'];
export const ANY_MEMBER: Role[] = [...ANY_CLIENT, ...ANY_STAFF];
export const SIGNED_IN: Role[] = [...ANY_MEMBER, 'inNoPractice'];
export const ANYONE: Role[] = [...ROLES];
