const FULL_INTRA_REQUEST = /a=rtcp-fb:\d+ ccm fir\r\n/g;

/**
 * The offer as the other side should read it after an ICE restart. Left alone, both sides would resend the
 * frames lost in the stall, and their lateness would have WebRTC hold the picture back for three seconds.
 * Any change to the video feedback makes it build new streams instead, so this turns over one kind that a
 * call between two devices never uses.
 */
export function withFreshPicture(offer: string, answerBeforeRestart: string): string {
  return answerBeforeRestart.search(FULL_INTRA_REQUEST) < 0 ? offer : offer.replace(FULL_INTRA_REQUEST, '');
}
