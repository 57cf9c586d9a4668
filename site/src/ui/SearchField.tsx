import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { MagnifyingGlassIcon } from '@phosphor-icons/react/dist/csr/MagnifyingGlass';
import type { ReactElement } from 'react';

export function SearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (text: string) => void;
}): ReactElement {
  const search = useDebouncedCallback(onSearch, 250);
  return (
    <TextInput
      type="search"
      radius="xl"
      aria-label={label}
      placeholder={label}
      maxLength={100}
      leftSection={<MagnifyingGlassIcon aria-hidden size={20} />}
      onChange={({ target }) => search(target.value)}
    />
  );
}
