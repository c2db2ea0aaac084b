// The native halves of React Native's Share.

/** `outcome` is 'shared', 'dismissed' or 'failed'. `offered` lists what the share sheet was given. */
const sharing = {};

const nativeModules = {
  ActionSheetManager: {
    showShareActionSheetWithOptions(content, failed, ended) {
      sharing.offered.push(content);
      if (sharing.outcome === 'failed') failed(new Error('The activity failed'));
      else ended(sharing.outcome === 'shared', null);
    },
  },
  ShareModule: {
    // Android does not tell whether the member went through with it.
    async share(content) {
      sharing.offered.push(content);
      if (sharing.outcome === 'failed') throw new Error('Failed to open share dialog');
      return { action: 'sharedAction' };
    },
  },
};

beforeEach(() => {
  Object.assign(sharing, { outcome: 'shared', offered: [] });
});

module.exports = { sharing, nativeModules };
