// Every kind of pending write is declared before the first screen, so that what a past run left is sent.

import '@/assignments/assign/personal-recordings';
import '@/assignments/device-work';

// forms
import '@/forms/drafts';
import '@/messages/message-queue';
import '@/reflections/reflection-writes';

// notes
import '@/notes/note-write';
