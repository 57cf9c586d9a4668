import type { Icon } from '@phosphor-icons/react';
import { BuildingsIcon } from '@phosphor-icons/react/dist/csr/Buildings';
import { CalendarBlankIcon } from '@phosphor-icons/react/dist/csr/CalendarBlank';
import { ClipboardTextIcon } from '@phosphor-icons/react/dist/csr/ClipboardText';
import { ClockIcon } from '@phosphor-icons/react/dist/csr/Clock';
import { EyeIcon } from '@phosphor-icons/react/dist/csr/Eye';
import { HeadphonesIcon } from '@phosphor-icons/react/dist/csr/Headphones';
import { HouseIcon } from '@phosphor-icons/react/dist/csr/House';
import { IdentificationBadgeIcon } from '@phosphor-icons/react/dist/csr/IdentificationBadge';
import { ReceiptIcon } from '@phosphor-icons/react/dist/csr/Receipt';
import { StackIcon } from '@phosphor-icons/react/dist/csr/Stack';
import { TagIcon } from '@phosphor-icons/react/dist/csr/Tag';
import { TrashIcon } from '@phosphor-icons/react/dist/csr/Trash';
import { UsersIcon } from '@phosphor-icons/react/dist/csr/Users';
import type { ComponentType } from 'react';
import { BookingsPage } from '../booking/BookingsPage';
import { HoursPage } from '../booking/HoursPage';
import { ServicesPage } from '../booking/ServicesPage';
import { ClientsPage } from '../clients/ClientsPage';
import { FormsPage } from '../forms/FormsPage';
import { LibraryPage } from '../library/LibraryPage';
import { PackagesPage } from '../payments/PackagesPage';
import { PaymentsPage } from '../payments/PaymentsPage';
import { AuditLogPage } from '../practices/AuditLogPage';
import { PracticePage } from '../practices/PracticePage';
import { SetupPage } from '../practices/SetupPage';
import { TeamPage } from '../practices/TeamPage';
import { DeletionsPage } from '../settings/DeletionsPage';

export interface Destination {
  path: string;
  label: string;
  icon: Icon;
  page: ComponentType;
  /** Open to practitioners who are not admins. */
  forPractitioners?: boolean;
}

const groups: Destination[][] = [
  [
    { path: '/', label: 'Overview', icon: HouseIcon, page: SetupPage },
    { path: '/clients', label: 'Clients', icon: UsersIcon, page: ClientsPage },
    { path: '/bookings', label: 'Bookings', icon: CalendarBlankIcon, page: BookingsPage },
    { path: '/payments', label: 'Payments', icon: ReceiptIcon, page: PaymentsPage },
  ],
  [
    { path: '/services', label: 'Services', icon: TagIcon, page: ServicesPage },
    { path: '/packages', label: 'Packages', icon: StackIcon, page: PackagesPage },
    { path: '/hours', label: 'Working hours', icon: ClockIcon, page: HoursPage, forPractitioners: true },
    { path: '/library', label: 'Library', icon: HeadphonesIcon, page: LibraryPage, forPractitioners: true },
    { path: '/forms', label: 'Forms', icon: ClipboardTextIcon, page: FormsPage },
  ],
  [
    { path: '/practice', label: 'Practice', icon: BuildingsIcon, page: PracticePage },
    { path: '/team', label: 'Team', icon: IdentificationBadgeIcon, page: TeamPage },
    { path: '/deletions', label: 'Deletion requests', icon: TrashIcon, page: DeletionsPage },
    { path: '/audit-log', label: 'Audit log', icon: EyeIcon, page: AuditLogPage },
  ],
];

export function destinationsFor(isAdmin: boolean): Destination[][] {
  return isAdmin ? groups : [groups.flat().filter(({ forPractitioners }) => forPractitioners)];
}
