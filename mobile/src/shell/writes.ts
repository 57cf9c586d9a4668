// Every kind of pending write is declared before the first screen, so that what a past run left is sent.

// assignments

// forms

// notes
