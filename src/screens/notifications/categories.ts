import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Target from 'lucide-react-native/icons/target';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Schemas } from '@/api/types';

interface Category {
  label: string;
  description: string;
  icon: LucideIcon;
}

export const CATEGORIES: Record<Schemas['NotificationCategory'], Category> = {
  messages: { label: 'Messages', description: 'From other companies', icon: MessageCircle },
  meetings: { label: 'Meetings', description: 'Proposals and answers', icon: CalendarDays },
  links: { label: 'Links and introductions', description: 'Requests from companies', icon: Link },
  team: { label: 'Join requests', description: 'From colleagues', icon: UserPlus },
  comments: {
    label: 'Comments',
    description: 'On your company’s articles',
    icon: MessageSquareText,
  },
  leads: { label: 'Leads', description: 'Follow-ups and handovers', icon: Target },
};
