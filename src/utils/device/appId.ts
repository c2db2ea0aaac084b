/** The bundle identifier on iOS, and the application id on Android. */
export const APP_ID = 'app.gameclassifieds';
