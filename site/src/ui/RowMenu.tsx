import { ActionIcon, Menu } from '@mantine/core';
import { DotsThreeIcon } from '@phosphor-icons/react/dist/csr/DotsThree';
import type { ReactElement } from 'react';

export interface RowAction {
  label: string;
  run: () => void;
  danger?: boolean;
}

/** `false` in the list stands for an action that this row does not have. */
export function RowMenu({ name, actions }: { name: string; actions: (RowAction | false)[] }): ReactElement {
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={`Options for ${name}`}>
          <DotsThreeIcon size={24} weight="bold" />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {actions
          .filter((action) => action !== false)
          .map(({ label, run, danger }) => (
            <Menu.Item key={label} c={danger ? 'danger' : undefined} onClick={run}>
              {label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
