import { AppShell, Burger, Button, Divider, Group, NavLink, Stack, Text } from '@mantine/core';
import { useDidUpdate, useDisclosure, useMediaQuery } from '@mantine/hooks';
import { Fragment, type ReactElement, useRef } from 'react';
import { Navigate, Route, NavLink as RouterLink, Routes, useLocation } from 'react-router';
import { useStaff } from '../api/use-staff';
import { FormBuilder } from '../forms/FormBuilder';
import { NextStep } from '../practices/NextStep';
import { AccountMenu } from './AccountMenu';
import { destinationsFor } from './destinations';

export function Workspace(): ReactElement {
  const { practice, isAdmin } = useStaff();
  const groups = destinationsFor(isAdmin);
  const [menuOpen, menu] = useDisclosure();
  const narrow = useMediaQuery('(width < 48em)', undefined, { getInitialValueInEffect: false });

  // A new page starts at its top, for the keyboard as for the eye, unless it opens on a field.
  const main = useRef<HTMLElement>(null);
  useDidUpdate(() => {
    if (main.current?.querySelector(':is(input, textarea):focus')) return;
    main.current?.focus({ preventScroll: true });
    scrollTo(0, 0);
  }, [useLocation().pathname]);

  return (
    <AppShell
      padding={{ base: 'md', sm: 'xl' }}
      header={{ height: narrow ? 56 : 0 }}
      navbar={{ width: 264, breakpoint: 'sm', collapsed: { mobile: !menuOpen } }}
    >
      <Button component="a" href="#content" className="skip-link">
        Skip to content
      </Button>
      {narrow && (
        <AppShell.Header>
          <Group h="100%" px={6} gap={6} wrap="nowrap">
            <Burger
              aria-label="Menu"
              aria-expanded={menuOpen}
              opened={menuOpen}
              onClick={menu.toggle}
              size="sm"
              w={44}
              h={44}
              p={13}
            />
            <Text fw={600} truncate>
              {practice.name}
            </Text>
          </Group>
        </AppShell.Header>
      )}
      <AppShell.Navbar aria-label="Pages" p="sm" inert={narrow && !menuOpen} style={{ overflowY: 'auto' }}>
        <AccountMenu />
        {groups.map((group, index) => (
          <Fragment key={index}>
            <Divider my={8} mx="md" color="var(--hairline)" />
            <Stack gap={0}>
              {group.map(({ path, label, icon: PageIcon }) => (
                <NavLink
                  key={path}
                  component={RouterLink}
                  to={path}
                  label={<Text span>{label}</Text>}
                  leftSection={<PageIcon aria-hidden size={22} />}
                  onClick={menu.close}
                />
              ))}
            </Stack>
          </Fragment>
        ))}
      </AppShell.Navbar>
      <AppShell.Main id="content" ref={main} tabIndex={-1}>
        <Routes>
          {groups.flat().map(({ path, page }) => (
            <Route key={path} path={path} Component={page} />
          ))}
          {isAdmin && <Route path="/forms/:id" Component={FormBuilder} />}
          <Route path="*" element={<Navigate to={isAdmin ? '/' : '/hours'} replace />} />
        </Routes>
        {isAdmin && <NextStep />}
      </AppShell.Main>
    </AppShell>
  );
}
