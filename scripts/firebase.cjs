const fs = require('node:fs');
const path = require('node:path');

const FILES = { android: 'android/app/google-services.json', ios: 'ios/GameClassifieds/GoogleService-Info.plist' };

/** Push to phones is linked only where the operator has put their Firebase file. */
exports.hasFirebase = platform => platform in FILES && fs.existsSync(path.join(__dirname, '..', FILES[platform]));
