// Metro compiles the styles, and Jest does without them.
export {};
