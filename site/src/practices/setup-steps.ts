import type { Setup } from '@hypno/contract/practices/administration';

export interface SetupStep {
  name: keyof Setup;
  title: string;
  why: string;
  path: string;
  /** A client cannot book and pay without it. */
  essential: boolean;
}

export const setupSteps: SetupStep[] = [
  {
    name: 'services',
    title: 'Add a service',
    why: 'What clients can book, its length and its price.',
    path: '/services',
    essential: true,
  },
  {
    name: 'hours',
    title: 'Set working hours',
    why: 'Clients can book only within these.',
    path: '/hours',
    essential: true,
  },
  {
    name: 'paymentInstructions',
    title: 'Say how clients pay you',
    why: 'Your bank details or a payment link.',
    path: '/practice',
    essential: true,
  },
  {
    name: 'invitations',
    title: 'Invite a client',
    why: 'Clients join only by invitation.',
    path: '/clients',
    essential: true,
  },
  {
    name: 'forms',
    title: 'Publish an intake or consent form',
    why: 'Clients sign it before their session.',
    path: '/forms',
    essential: false,
  },
  {
    name: 'library',
    title: 'Upload a recording',
    why: 'For clients to listen to between sessions.',
    path: '/library',
    essential: false,
  },
  {
    name: 'crisisLine',
    title: 'Give reply times and a crisis line',
    why: 'Shown in every conversation.',
    path: '/practice',
    essential: false,
  },
];
