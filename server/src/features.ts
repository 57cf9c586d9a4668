import { assignmentsFeature } from './assignments';
import { bookingFeature } from './booking';
import { callFeature } from './call';
import { clientsFeature } from './clients';
import { formsFeature } from './forms';
import { guardiansFeature } from './guardians';
import { libraryFeature } from './library';
import { mediaFeature } from './media';
import { messagesFeature } from './messages';
import { notesFeature } from './notes';
import { paymentsFeature } from './payments';
import { practicesFeature } from './practices';
import { reflectionsFeature } from './reflections';
import { settingsFeature } from './settings';
import { signinFeature } from './signin';
import { todayFeature } from './today';
import type { Feature } from './platform/feature';

export const features: Feature[] = [
  assignmentsFeature,
  bookingFeature,
  callFeature,
  clientsFeature,
  formsFeature,
  guardiansFeature,
  libraryFeature,
  mediaFeature,
  messagesFeature,
  notesFeature,
  paymentsFeature,
  practicesFeature,
  reflectionsFeature,
  settingsFeature,
  signinFeature,
  todayFeature,
];
