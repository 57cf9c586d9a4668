const { existsSync } = require('node:fs');
const path = require('node:path');

const files = { ios: './GoogleService-Info.plist', android: './google-services.json' };
const present = Object.values(files).every((file) => existsSync(path.join(__dirname, '..', file)));

/** Null until both files are supplied. Firebase's plugins and native code fail without them. */
exports.firebaseFiles = present ? files : null;
