import { useSignIn } from '@/api/identity';

let destination: string | undefined;
let hasBeenSignedIn = useSignIn.getState().account !== null;

useSignIn.subscribe(({ account }) => {
  if (account) hasBeenSignedIn = true;
});

/** A link that opened the app is followed after sign-in. The screen that someone signed out from is not. */
export function rememberDestination(path: string): void {
  if (!hasBeenSignedIn) destination ??= path;
}

export function takeDestination(): string | undefined {
  const path = destination;
  destination = undefined;
  return path;
}
