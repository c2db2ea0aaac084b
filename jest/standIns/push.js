// @react-native-firebase/messaging, and the system's permission for notifications.

/** `answer` is what the member will tell the system's prompt. `asked` counts the prompts. */
const phone = {};

beforeEach(() => {
  Object.assign(phone, { status: 'denied', answer: 'granted', asked: 0, token: 'first:token', startedBy: null });
  Object.assign(phone, { onTap: null, onNewToken: null });
});

const listen = name => (_messaging, listener) => {
  phone[name] = listener;
  return () => void (phone[name] = null);
};

const messaging = {
  getMessaging: () => ({}),
  getToken: async () => (phone.token ??= 'second:token'),
  deleteToken: async () => void (phone.token = null),
  onTokenRefresh: listen('onNewToken'),
  onNotificationOpenedApp: listen('onTap'),
  getInitialNotification: async () => phone.startedBy,
};

// The library calls a permission that has not been asked for yet “denied”, and a refused one “blocked”.
const permissions = {
  // Android asks this way since version 13.
  check: async name => (name === 'android.permission.POST_NOTIFICATIONS' ? phone.status : 'unavailable'),
  checkNotifications: async () => ({ status: phone.status, settings: {} }),
  async requestNotifications() {
    phone.asked++;
    return { status: (phone.status = phone.answer), settings: {} };
  },
};

module.exports = { phone, messaging, permissions };
