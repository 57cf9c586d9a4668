import { Avatar, Group, Menu, Stack, Text, UnstyledButton } from '@mantine/core';
import { CaretUpDownIcon } from '@phosphor-icons/react/dist/csr/CaretUpDown';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useStaff } from '../api/use-staff';
import { useAccountActions, workplacesOf } from '../signin/use-account-actions';

export function AccountMenu(): ReactElement {
  const staff = useStaff();
  const { practice, user } = staff;
  const account = useAccountActions();
  return (
    <Menu width="target" position="bottom">
      <Menu.Target>
        <UnstyledButton p={8} bdrs="lg">
          <Group gap="sm" wrap="nowrap">
            <Avatar aria-hidden name={practice.name} color="accent" radius="md" size={40} />
            <Stack gap={0} flex={1} miw={0}>
              <Text fw={600} truncate>
                {practice.name}
              </Text>
              <Text size="sm" c="dimmed" truncate>
                {user.email}
              </Text>
            </Stack>
            <CaretUpDownIcon aria-hidden size={16} />
          </Group>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        {workplacesOf(staff)
          .filter(({ id }) => id !== practice.id)
          .map(({ id, name }) => (
            <Menu.Item key={id} onClick={() => account.switchTo(id)}>
              Switch to {name}
            </Menu.Item>
          ))}
        {staff.mayCreatePractice && (
          <Menu.Item component={Link} to="/new">
            Create another practice
          </Menu.Item>
        )}
        <Menu.Item component="a" href="/app">
          Open the app
        </Menu.Item>
        <Menu.Item onClick={account.signOut}>Sign out</Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
