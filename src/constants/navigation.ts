import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eye from 'lucide-react-native/icons/eye';
import Handshake from 'lucide-react-native/icons/handshake';
import House from 'lucide-react-native/icons/house';
import Link2 from 'lucide-react-native/icons/link-2';
import Menu from 'lucide-react-native/icons/menu';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radar from 'lucide-react-native/icons/radar';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import Waypoints from 'lucide-react-native/icons/waypoints';

export type BadgeName = 'linkRequests' | 'messages' | 'notifications';

export interface NavigationEntry {
  label: string;
  href: string;
  icon: LucideIcon;
  badge?: BadgeName;
  onlyOn?: 'phone' | 'web';
  onlyFor?: 'admin' | 'member';
}

export const AVAILABILITY_LABELS = { phone: 'Available on mobile', web: 'Available on web' };

export const NAVIGATION = {
  home: { label: 'Home', href: '/', icon: House },
  network: { label: 'Network', href: '/network', icon: Link2, badge: 'linkRequests' },
  discovery: { label: 'Discovery', href: '/discovery', icon: Radar, onlyOn: 'phone' },
  messages: { label: 'Messages', href: '/messages', icon: MessageSquare, badge: 'messages' },
  menu: { label: 'Menu', href: '/menu', icon: Menu },
  search: { label: 'Search', href: '/search', icon: Search },
  notifications: {
    label: 'Notifications',
    href: '/notifications',
    icon: Bell,
    badge: 'notifications',
  },
  leads: { label: 'Leads', href: '/leads', icon: Target },
  meetings: { label: 'Meetings', href: '/meetings', icon: CalendarDays },
  introductions: { label: 'Introductions', href: '/introductions', icon: Handshake },
  sharedConnections: {
    label: 'Shared Connections',
    href: '/shared-connections',
    icon: Waypoints,
    onlyOn: 'web',
  },
  articles: {
    label: 'Articles',
    href: '/articles',
    icon: Newspaper,
    onlyOn: 'web',
    onlyFor: 'admin',
  },
  statistics: {
    label: 'Article Stats',
    href: '/statistics',
    icon: ChartColumn,
    onlyOn: 'web',
    onlyFor: 'admin',
  },
  profileViewers: {
    label: 'Profile Viewers',
    href: '/profile-viewers',
    icon: Eye,
    onlyOn: 'web',
    onlyFor: 'admin',
  },
  companyAdmin: {
    label: 'Company Admin',
    href: '/company-admin',
    icon: Building,
    onlyFor: 'admin',
  },
  team: { label: 'Team', href: '/company-admin', icon: Users, onlyFor: 'member' },
  qrCard: { label: 'QR card', href: '/qr-card', icon: QrCode },
  scan: { label: 'Scan a QR card', href: '/scan', icon: ScanLine, onlyOn: 'phone' },
  settings: { label: 'Settings', href: '/settings', icon: Settings },
} satisfies Record<string, NavigationEntry>;

export interface NavigationSection {
  title: string;
  entries: NavigationEntry[];
}

/** The groups that the Menu tab and the sidebar share. */
export const NAVIGATION_SECTIONS: NavigationSection[] = [
  {
    title: 'Sales',
    entries: [
      NAVIGATION.leads,
      NAVIGATION.meetings,
      NAVIGATION.introductions,
      NAVIGATION.sharedConnections,
    ],
  },
  {
    title: 'Company',
    entries: [
      NAVIGATION.articles,
      NAVIGATION.statistics,
      NAVIGATION.profileViewers,
      NAVIGATION.companyAdmin,
      NAVIGATION.team,
    ],
  },
];
