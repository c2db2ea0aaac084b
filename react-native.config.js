const { hasFirebase } = require('./scripts/firebase.cjs');

const unlinked = ['android', 'ios'].filter(platform => !hasFirebase(platform));
const firebase = { platforms: Object.fromEntries(unlinked.map(platform => [platform, null])) };

module.exports = {
  dependencies: { '@react-native-firebase/app': firebase, '@react-native-firebase/messaging': firebase },
};
