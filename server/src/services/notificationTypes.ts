import {
  notificationType,
  type NotificationCategory,
  type NotificationType,
} from '../db/tables/notifications.ts';

/** What the text of a notification is built from. A field is empty when it does not apply. */
interface NotificationParameters {
  subjectId: string;
  /** The recipient's company. */
  companyName: string;
  actorName: string;
  actorCompanyId: string;
  actorCompanyName: string;
  conversationId: string;
  /** The article's title, the lead's name, the former member or the company to be introduced to. */
  subjectName: string;
  /** The request's note, the message's text or the meeting's place. */
  subjectText: string;
}

interface NotificationContent {
  title: string;
  body: string;
  /** The route of the subject in the app. */
  path: string;
}

interface NotificationDefinition {
  category: NotificationCategory;
  /** Whether an email reports the notification when it stays unread. */
  isEmailed?: true;
  describe(parameters: NotificationParameters): NotificationContent;
}

function defineMeetingNotification(action: string): NotificationDefinition {
  return {
    category: 'meetings',
    isEmailed: true,
    describe: ({ actorCompanyName, subjectText, conversationId }) => ({
      title: `${actorCompanyName} ${action}`,
      body: subjectText,
      path: `/messages/${conversationId}`,
    }),
  };
}

/** The one source of the text and target of the list, of push and of email. */
export const NOTIFICATION_DEFINITIONS: Record<NotificationType, NotificationDefinition> = {
  link_requested: {
    category: 'links',
    isEmailed: true,
    describe: ({ actorCompanyName, subjectText }) => ({
      title: `${actorCompanyName} wants to link with you`,
      body: subjectText,
      path: '/network?tab=requests',
    }),
  },
  link_accepted: {
    category: 'links',
    describe: ({ actorCompanyName, actorCompanyId }) => ({
      title: `You’re now linked with ${actorCompanyName}`,
      body: 'Their articles now appear on your Home.',
      path: `/companies/${actorCompanyId}`,
    }),
  },
  introduction_requested: {
    category: 'links',
    isEmailed: true,
    describe: ({ actorCompanyName, subjectName, subjectText }) => ({
      title: `${actorCompanyName} asks for an introduction to ${subjectName}`,
      body: subjectText,
      path: '/introductions',
    }),
  },
  introduction_accepted: {
    category: 'links',
    describe: ({ actorCompanyName, subjectName }) => ({
      title: `${actorCompanyName} introduced you to ${subjectName}`,
      body: '',
      path: '/introductions?direction=outgoing',
    }),
  },
  introduction_declined: {
    category: 'links',
    describe: ({ actorCompanyName, subjectName }) => ({
      title: `${actorCompanyName} can’t introduce you to ${subjectName}`,
      body: 'You can still request a link yourself.',
      path: '/introductions?direction=outgoing',
    }),
  },
  join_requested: {
    category: 'team',
    isEmailed: true,
    describe: ({ actorName, companyName }) => ({
      title: `${actorName} asks to join ${companyName}`,
      body: '',
      path: '/company-admin',
    }),
  },
  join_approved: {
    category: 'team',
    describe: ({ companyName }) => ({
      title: `Welcome to ${companyName}`,
      body: 'Your request to join was approved.',
      path: '/',
    }),
  },
  join_rejected: {
    category: 'team',
    describe: ({ companyName }) => ({
      title: `${companyName} declined your request to join`,
      body: '',
      path: '/',
    }),
  },
  leads_unassigned: {
    category: 'leads',
    describe: ({ subjectName }) => ({
      title: `${subjectName || 'A colleague'} left, and their leads need a new owner`,
      body: '',
      path: '/leads?owner=nobody',
    }),
  },
  lead_follow_up_due: {
    category: 'leads',
    describe: ({ subjectName, subjectId }) => ({
      title: `Time to follow up with ${subjectName}`,
      body: '',
      path: `/leads/${subjectId}`,
    }),
  },
  // The email counts an addressed message with the other unread messages of its conversation.
  message_addressed: {
    category: 'messages',
    describe: ({ actorName, actorCompanyName, subjectText, conversationId }) => ({
      title: `${actorName} of ${actorCompanyName} wrote to you`,
      body: subjectText,
      path: `/messages/${conversationId}`,
    }),
  },
  meeting_proposed: defineMeetingNotification('proposed a meeting'),
  meeting_accepted: defineMeetingNotification('accepted your meeting'),
  meeting_declined: defineMeetingNotification('declined your meeting'),
  meeting_cancelled: defineMeetingNotification('cancelled a meeting'),
  article_commented: {
    category: 'comments',
    describe: ({ actorName, actorCompanyName, subjectName, subjectId }) => ({
      title: `${actorName} of ${actorCompanyName} left a comment`,
      body: `On “${subjectName}”`,
      path: `/articles/${subjectId}`,
    }),
  },
};

export const EMAILED_TYPES = notificationType.enumValues.filter(
  (type) => NOTIFICATION_DEFINITIONS[type].isEmailed,
);
