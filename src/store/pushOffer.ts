import { createAccountStore } from './accountStorage';

/** Whether the user has answered "Not now" to the offer of push in the notification list. */
export const usePushOfferStore = createAccountStore('pushOffer', { isDismissed: false });
