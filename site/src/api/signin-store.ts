import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const useSignIn = create<{ token: string | null }>()(
  persist((): { token: string | null } => ({ token: null }), { name: 'manage.signin' }),
);

export function setToken(token: string | null): void {
  useSignIn.setState({ token });
}
