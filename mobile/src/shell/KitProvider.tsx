import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';

const config = { devInfo: { stylingPrinciples: false } };

export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  return <HeroUINativeProviderRaw config={config}>{children}</HeroUINativeProviderRaw>;
}
