const { readFile, rename, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const PLAYER_SOURCE = 'android/src/main/java/expo/modules/audio/AudioPlayer.kt';
const ANCHOR = '.setLooper(context.mainLooper)';
const PAUSE_ON_DISCONNECT = '.setHandleAudioBecomingNoisy(true)';

function addHeadphonePause(source) {
  if (source.includes(PAUSE_ON_DISCONNECT)) return source;
  if (!source.includes(ANCHOR)) {
    throw new Error(
      `expo-audio's ${PLAYER_SOURCE} has changed: check that it pauses when headphones disconnect.`,
    );
  }
  return source.replace(ANCHOR, `${ANCHOR}\n    ${PAUSE_ON_DISCONNECT}`);
}

/**
 * On Android expo-audio carries on through the loudspeaker when headphones disconnect, which would play
 * someone's therapy to the room. The change takes effect because package.json builds expo-audio from source.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const library = path.dirname(
        require.resolve('expo-audio/package.json', { paths: [mod.modRequest.projectRoot] }),
      );
      const file = path.join(library, PLAYER_SOURCE);
      // Replaced rather than rewritten, since an installed file may be a hard link to a shared store.
      await writeFile(`${file}.new`, addHeadphonePause(await readFile(file, 'utf8')));
      await rename(`${file}.new`, file);
      return mod;
    },
  ]);
module.exports.addHeadphonePause = addHeadphonePause;
